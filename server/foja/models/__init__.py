"""Every table. Importing this package registers all of them on `Base.metadata`."""

from foja.models.appointment import (
    Actor,
    Appointment,
    AppointmentEvent,
    AppointmentEventType,
    AppointmentMode,
    AppointmentStatus,
    CancellationType,
)
from foja.models.auth import AuthSession, DevicePlatform, DeviceToken, PasswordResetToken
from foja.models.base import Base
from foja.models.calendar_feed import CalendarFeed
from foja.models.case_file import CaseFile, CaseStatus
from foja.models.client import Client
from foja.models.deadline import Deadline
from foja.models.hearing import Hearing
from foja.models.lawyer import ApprovalStatus, Lawyer, Locale
from foja.models.notification import Notification, NotificationTargetType, NotificationType
from foja.models.outbox import OutboxMail
from foja.models.payment import Payment, PaymentMethod
from foja.models.photo import Photo
from foja.models.proposal import ProposalStatus, RescheduleProposal
from foja.models.report import ReportReason, UserReport
from foja.models.schedule import AvailabilityRule, ScheduleSettings, TimeBlock

__all__ = [
    "Actor",
    "Appointment",
    "AppointmentEvent",
    "AppointmentEventType",
    "AppointmentMode",
    "AppointmentStatus",
    "ApprovalStatus",
    "AuthSession",
    "AvailabilityRule",
    "Base",
    "CalendarFeed",
    "CancellationType",
    "CaseFile",
    "CaseStatus",
    "Client",
    "Deadline",
    "DevicePlatform",
    "DeviceToken",
    "Hearing",
    "Lawyer",
    "Locale",
    "Notification",
    "NotificationTargetType",
    "NotificationType",
    "OutboxMail",
    "PasswordResetToken",
    "Payment",
    "PaymentMethod",
    "Photo",
    "ProposalStatus",
    "ReportReason",
    "RescheduleProposal",
    "ScheduleSettings",
    "TimeBlock",
    "UserReport",
]
