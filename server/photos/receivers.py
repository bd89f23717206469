from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from photos.models import PhotoScan


@receiver(post_delete, sender=PhotoScan)
def delete_image_file(instance: PhotoScan, **kwargs: object) -> None:
    transaction.on_commit(lambda: instance.image.delete(save=False), robust=True)
