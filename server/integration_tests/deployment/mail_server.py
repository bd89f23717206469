import re

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.processes import HOST, find_free_port


class MailServer(Message):
    """An SMTP server that runs inside a `with` block, and refuses connections outside one."""

    def __init__(self):
        super().__init__()
        self.port = find_free_port()
        self.last_code = None

    def __enter__(self):
        self.controller = Controller(self, hostname=HOST, port=self.port, server_hostname="localhost", ready_timeout=30)
        self.controller.start()

    def __exit__(self, *exception_info):
        self.controller.stop()

    def handle_message(self, message):
        self.last_code = re.search(r"\d{6}", message.get_payload(decode=True).decode())[0]
