"""The stable keys that a profile can list. The app and the directory translate them."""

from enum import StrEnum, auto


class PracticeArea(StrEnum):
    FAMILY = auto()
    CIVIL = auto()
    CRIMINAL = auto()
    LABOR = auto()
    COMMERCIAL = auto()
    AMPARO = auto()
    ADMINISTRATIVE = auto()
    TAX = auto()
    CORPORATE = auto()
    REAL_ESTATE = auto()
    ESTATES = auto()
    SOCIAL_SECURITY = auto()
    IMMIGRATION = auto()
    AGRARIAN = auto()
    INTELLECTUAL_PROPERTY = auto()
    CONSUMER = auto()
    DEBT_COLLECTION = auto()
    BANKING = auto()
    INSURANCE = auto()
    ENVIRONMENTAL = auto()
    HUMAN_RIGHTS = auto()
    MEDIATION = auto()


class SpokenLanguage(StrEnum):
    """ISO 639 codes."""

    SPANISH = "es"
    ENGLISH = "en"
    MEXICAN_SIGN_LANGUAGE = "mfs"
    NAHUATL = "nah"
    YUCATEC_MAYA = "yua"
    TSELTAL = "tzh"
    TSOTSIL = "tzo"
    ZAPOTEC = "zap"
    OTOMI = "oto"
    FRENCH = "fr"
    PORTUGUESE = "pt"
    ITALIAN = "it"
    GERMAN = "de"
    HAITIAN_CREOLE = "ht"
    CHINESE = "zh"
    JAPANESE = "ja"
    KOREAN = "ko"
    ARABIC = "ar"
    RUSSIAN = "ru"
