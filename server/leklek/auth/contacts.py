"""Normalises phone numbers and e-mail addresses, so that each spelling reaches the same account."""

import unicodedata

import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType
from pydantic import validate_email

from leklek.core.errors import ApiError, ErrorCode

DEFAULT_REGION = "HK"
SMS_NUMBER_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


def normalize_phone(text: str) -> str:
    """Return the E.164 form of a mobile number."""
    try:
        number = phonenumbers.parse(unicodedata.normalize("NFKC", text), DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        raise ApiError(ErrorCode.INVALID_PHONE, "phone is not a phone number") from None
    if phonenumbers.number_type(number) not in SMS_NUMBER_TYPES:
        raise ApiError(ErrorCode.INVALID_PHONE, "phone is not a mobile number")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def require_sms_region(phone: str, sms_regions: frozenset[str]) -> None:
    """Raise unless the E.164 number `phone` belongs to one of `sms_regions`."""
    region = phonenumbers.region_code_for_number(phonenumbers.parse(phone))
    if region not in sms_regions:
        raise ApiError(ErrorCode.SMS_REGION_UNSUPPORTED, f"region {region} is not in SMS_REGIONS")


def normalize_email(text: str) -> str:
    try:
        _, address = validate_email(unicodedata.normalize("NFKC", text).strip())
    except ValueError:
        raise ApiError(ErrorCode.INVALID_EMAIL, "email is not an e-mail address") from None
    return address.lower()


def is_email(contact: str) -> bool:
    return "@" in unicodedata.normalize("NFKC", contact)


def normalize_contact(text: str) -> str:
    return normalize_email(text) if is_email(text) else normalize_phone(text)
