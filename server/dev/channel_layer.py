from collections.abc import Mapping

from asgiref.sync import async_to_sync
from channels.layers import InMemoryChannelLayer


class MulticastInMemoryChannelLayer(InMemoryChannelLayer):
    """The single-process stand-in for config.channel_layer.MulticastRedisChannelLayer."""

    def send_to_groups(self, groups: list[str], message: Mapping[str, object]) -> None:
        for group in groups:
            async_to_sync(self.group_send)(group, dict(message))
