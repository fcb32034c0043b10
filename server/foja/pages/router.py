from uuid import UUID

from fastapi import APIRouter, Response

from foja.dependencies import SettingsDep
from foja.models import Locale, NotificationTargetType
from foja.pages.rendering import APP_URL_PREFIX, HTML_CONTENT, render_page

router = APIRouter(tags=["pages"], default_response_class=Response, responses={200: HTML_CONTENT})


@router.get("/open/{target_type}/{target_id}")
async def open_in_app(
    target_type: NotificationTargetType, target_id: UUID, locale: Locale = Locale.ES
) -> Response:
    """Hands a mail's link over to the app, as mail clients strip `foja://`. It reads no record."""
    is_profile = target_type == NotificationTargetType.PROFILE
    app_path = target_type if is_profile else f"{target_type}/{target_id}"
    return render_page("open.html", locale, section="open", app_url=APP_URL_PREFIX + app_path)


@router.get("/privacy")
async def show_privacy_notice(settings: SettingsDep, locale: Locale = Locale.ES) -> Response:
    return render_page(
        f"privacy.{locale}.html",
        locale,
        section="privacy",
        operator_name=settings.operator_name,
        operator_address=settings.operator_address,
        privacy_email=settings.privacy_email,
        directory_url=settings.directory_base_url,
    )
