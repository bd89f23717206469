from collections.abc import Mapping

from channels_redis.pubsub import RedisPubSubChannelLayer
from redis import Redis

from config.environment import REDIS_OPTIONS

KEY_PREFIX = "tolka"


class MulticastRedisChannelLayer(RedisPubSubChannelLayer):
    """Adds a blocking send to many groups in one round trip.

    group_send takes one round trip per group, and in a Celery task also a new event loop and connection.
    """

    def __init__(self, url: str) -> None:
        super().__init__(hosts=[{"address": url, **REDIS_OPTIONS}], prefix=KEY_PREFIX)
        self.publisher = Redis.from_url(url, **REDIS_OPTIONS)

    def send_to_groups(self, groups: list[str], message: Mapping[str, object]) -> None:
        payload = self.serialize(message)
        with self.publisher.pipeline(transaction=False) as pipeline:
            for group in groups:
                pipeline.publish(f"{KEY_PREFIX}__group__{group}", payload)
            pipeline.execute()
