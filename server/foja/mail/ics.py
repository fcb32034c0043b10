"""The iTIP message (RFC 5546) that adds, updates or cancels a client's calendar event."""

from icalendar import STATUS, Calendar, Event, vCalAddress

from foja.mail.content import CalendarEvent


def get_calendar_method(event: CalendarEvent) -> str:
    return "CANCEL" if event.is_canceled else "REQUEST"


def build_ics(event: CalendarEvent, *, organizer_email: str, attendee_email: str) -> bytes:
    calendar = Calendar(version="2.0", prodid="-//Foja//Mail//ES")
    calendar.method = get_calendar_method(event)
    calendar.add_component(
        Event.new(
            uid=event.uid,
            sequence=event.sequence,
            stamp=event.updated_at,
            status=STATUS.CANCELLED if event.is_canceled else STATUS.CONFIRMED,
            summary=event.summary,
            description=event.description,
            location=event.location,
            start=event.starts_at,
            end=event.ends_at,
            organizer=vCalAddress.new(organizer_email, cn=event.organizer_name),
            attendees=[vCalAddress.new(attendee_email, partstat="ACCEPTED", rsvp=False)],
        )
    )
    ics: bytes = calendar.to_ical()
    return ics
