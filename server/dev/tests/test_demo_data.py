import pytest
from django.apps import apps

from accounts.models import User
from dev.demo_data import seed_demo_data

pytestmark = pytest.mark.django_db


def count_rows():
    return {model: model.objects.count() for model in apps.get_models()}


def test_seeding_again_adds_no_rows():
    seed_demo_data()
    row_counts = count_rows()

    seed_demo_data()

    assert count_rows() == row_counts


def test_seeding_again_keeps_a_changed_profile():
    seed_demo_data()
    User.objects.filter(email="sanne@example.com").update(display_name="Renamed")

    seed_demo_data()

    assert User.objects.get(email="sanne@example.com").display_name == "Renamed"
