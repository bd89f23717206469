from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from photos.images import read_upright_jpeg
from photos.models import PhotoScan
from photos.serializers import PhotoScanSerializer, ScanLanguageSerializer, ScanUploadSerializer
from photos.services import ScanUpload, create_scan, retry_scan, select_user_scans, set_scan_language


def get_scan(request: Request, scan_id: UUID) -> PhotoScan:
    return get_object_or_404(select_user_scans(get_request_user(request).id), id=scan_id)


def build_scan_response(request: Request, scan_id: UUID) -> Response:
    return Response(PhotoScanSerializer(get_scan(request, scan_id)).data)


class ScanUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=ScanUploadSerializer, responses=PhotoScanSerializer)
    def post(self, request: Request) -> Response:
        """Store a photo, then recognize and translate its text in the background."""
        serializer = ScanUploadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        upload = ScanUpload(user_id=get_request_user(request).id, **serializer.validated_data)
        create_scan(upload)
        return build_scan_response(request, upload.id)


class ScanView(APIView):
    @extend_schema(responses=PhotoScanSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """Return the results so far. Poll while `status` is `recognizing` or `translating`."""
        return build_scan_response(request, pk)


class ScanImageView(APIView):
    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """Return the upright image, to which the boxes refer."""
        content = read_upright_jpeg(get_scan(request, pk))
        return HttpResponse(content, content_type="image/jpeg")


class ScanLanguageView(APIView):
    @extend_schema(request=ScanLanguageSerializer, responses=PhotoScanSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Name or correct the photo's language, and process the photo again. Idempotent."""
        serializer = ScanLanguageSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        set_scan_language(user_id=get_request_user(request).id, scan_id=pk, **serializer.validated_data)
        return build_scan_response(request, pk)


class ScanRetryView(APIView):
    @extend_schema(request=None, responses=PhotoScanSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Continue a failed scan from its first untranslated block. Any other scan is left unchanged."""
        retry_scan(user_id=get_request_user(request).id, scan_id=pk)
        return build_scan_response(request, pk)
