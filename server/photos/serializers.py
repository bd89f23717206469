from django.urls import reverse
from rest_framework import serializers

from config.errors import get_error_codes
from config.fields import LanguageField
from engine.ocr.results import ImageEdge
from photos.models import PhotoBlock, PhotoScan, ScanStatus

IMAGE_EDGES = [edge.value for edge in ImageEdge]


class PhotoBlockSerializer(serializers.Serializer[PhotoBlock]):
    """A heading, paragraph or table row. Its box is in pixels of the upright image, before rotation by `angle`."""

    text = serializers.CharField()
    translated = serializers.CharField(allow_null=True, help_text="Null until the block is translated.")
    idiomNote = serializers.CharField(source="idiom_note", allow_null=True)
    x = serializers.FloatField()
    y = serializers.FloatField()
    w = serializers.FloatField()
    h = serializers.FloatField()
    angle = serializers.FloatField(help_text="Degrees clockwise about the centre of the box.")
    lineCount = serializers.IntegerField(source="line_count")
    backgroundColor = serializers.CharField(source="background_color", help_text="Has the form #rrggbb.")


class PhotoScanSerializer(serializers.Serializer[PhotoScan]):
    id = serializers.UUIDField()
    sessionId = serializers.UUIDField(source="session_id")
    status = serializers.ChoiceField(ScanStatus.choices)
    errorCode = serializers.ChoiceField(
        get_error_codes(), source="error_code", allow_null=True, help_text="The cause when `status` is `failed`."
    )
    sourceLang = LanguageField(source="source_lang", allow_null=True)
    targetLang = LanguageField(source="target_lang")
    candidateLangs = serializers.ListField(source="candidate_langs", child=LanguageField())
    imageUri = serializers.SerializerMethodField("get_image_uri", help_text="The API path of the upright image.")
    imageWidth = serializers.IntegerField(source="upright_width")
    imageHeight = serializers.IntegerField(source="upright_height")
    rotationDegrees = serializers.IntegerField(
        source="rotation_degrees", help_text="The clockwise rotation from the uploaded image to the upright image."
    )
    isDark = serializers.BooleanField(source="is_dark")
    cutOffEdges = serializers.ListField(
        source="cut_off_edges",
        child=serializers.ChoiceField(IMAGE_EDGES),
        help_text="The edges of the uploaded image that cut off text.",
    )
    blocks = PhotoBlockSerializer(many=True, help_text="In reading order.")

    def get_image_uri(self, scan: PhotoScan) -> str:
        return reverse("scan-image", args=[scan.id])


class ScanUploadSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(help_text="Chosen by the client. A repeated id returns the first scan.")
    sessionId = serializers.UUIDField(source="session_id", help_text="Chosen by the client. Pages can share it.")
    sourceLang = LanguageField(source="source_lang", required=False, help_text="Omit it to detect the language.")
    targetLang = LanguageField(source="target_lang")
    image = serializers.FileField(allow_empty_file=True, help_text="JPEG, PNG or WebP, of at most 25 megapixels.")


class ScanLanguageSerializer(serializers.Serializer[None]):
    sourceLang = LanguageField(source="source_lang")
