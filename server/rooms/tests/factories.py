import factory

from accounts.tests.factories import UserFactory
from rooms.join_codes import generate_join_code
from rooms.models import Membership, Message, Room


class RoomFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Room
        skip_postgeneration_save = True

    name = "Family"
    owner = factory.SubFactory(UserFactory)
    join_code = factory.LazyFunction(generate_join_code)

    @factory.post_generation
    def member_count(self, create, member_count):
        """The count includes the owner."""
        MembershipFactory(room=self, user=self.owner)
        MembershipFactory.create_batch((member_count or 1) - 1, room=self)


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership

    room = factory.SubFactory(RoomFactory)
    user = factory.SubFactory(UserFactory)
    language = factory.SelfAttribute("user.home_language")


class MessageFactory(factory.django.DjangoModelFactory):
    """Stores the room's next message, with no translation and no push."""

    class Meta:
        model = Message

    room = factory.SubFactory(RoomFactory)
    sender = factory.SelfAttribute("room.owner")
    client_id = factory.Faker("uuid4")
    text = "Good morning"
    source_lang = factory.SelfAttribute("sender.home_language")

    @factory.lazy_attribute
    def sequence(self):
        self.room.refresh_from_db(fields=["last_sequence"])
        self.room.last_sequence += 1
        self.room.save(update_fields=["last_sequence"])
        return self.room.last_sequence


def create_member(room, language="en"):
    return MembershipFactory(room=room, user__home_language=language).user
