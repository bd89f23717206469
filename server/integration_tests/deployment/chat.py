from dev.processes import wait_until

NEW_MESSAGE_COUNT = 2


class Chat:
    """The running clients of one room."""

    def __init__(self, clients):
        self.clients = clients

    def get_acknowledged_client_ids(self):
        return [client_id for client in self.clients for client_id in client.acknowledged_client_ids]

    def wait_for_all_clients(self, condition):
        wait_until(lambda: all(map(condition, self.clients)))

    def wait_for_originals(self):
        message_count = len(self.get_acknowledged_client_ids())
        self.wait_for_all_clients(lambda client: len(client.get_contiguous_messages()) >= message_count)

    def wait_for_new_messages(self):
        """Wait until every member has sent more messages, and has received those of the others."""
        expected_counts = {client: len(client.acknowledged_client_ids) + NEW_MESSAGE_COUNT for client in self.clients}
        self.wait_for_all_clients(lambda client: len(client.acknowledged_client_ids) >= expected_counts[client])
        self.wait_for_originals()

    def assert_nothing_is_lost(self):
        """Stop sending. Every member must end with each acknowledged message once, translated, in the same order."""
        self.wait_for_new_messages()
        for client in self.clients:
            client.is_composing = False
        self.wait_for_all_clients(lambda client: client.unsent_client_id is None)
        self.wait_for_originals()
        self.wait_for_all_clients(lambda client: not client.get_pending_ids())

        histories = [client.get_contiguous_messages() for client in self.clients]
        orders = [[message["clientId"] for message in history] for history in histories]
        assert sorted(orders[0]) == sorted(self.get_acknowledged_client_ids())
        assert orders == [orders[0]] * len(self.clients)
        assert {message["translationStatus"] for history in histories for message in history} == {None, "translated"}
