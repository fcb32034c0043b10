from foja.models import Appointment, AppointmentMode, Lawyer
from foja.pagination import AnyRow


def resolve_location(appointment: Appointment | AnyRow, lawyer: Lawyer | AnyRow) -> str | None:
    """Return the video link or the address for the appointment's mode."""
    if appointment.mode == AppointmentMode.VIDEO:
        return appointment.video_url_override or lawyer.video_url
    return appointment.address_override or lawyer.office_address
