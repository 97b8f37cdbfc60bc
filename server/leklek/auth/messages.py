"""Words and delivers a sign-in code."""

from urllib.parse import urlencode

from leklek.auth.contacts import is_email
from leklek.context import Services
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.locale import Locale, LocalizedText

SIGN_IN_LINK = "leklek://sign-in"

SMS_BODY = LocalizedText(
    en="{code} is your Leklek code. It works for 10 minutes. Don't share it with anyone.",
    zh="你的叻叻驗證碼是 {code}，10 分鐘內有效。請勿向任何人透露。",
)
MAIL_SUBJECT = LocalizedText(en="{code} is your Leklek code", zh="你的叻叻驗證碼是 {code}")
MAIL_BODY = LocalizedText(
    en=(
        "Your Leklek code is {code}\n\n"
        "Type it into the app, or open this link on your phone to sign in:\n{link}\n\n"
        "It works once, for 10 minutes. If you didn't ask for it, you can ignore this e-mail.\n"
    ),
    zh=(
        "你的叻叻驗證碼是 {code}\n\n"
        "請在應用程式輸入驗證碼，或用手提電話開啟以下連結登入：\n{link}\n\n"
        "驗證碼只可使用一次，10 分鐘內有效。如果你沒有索取驗證碼，可以不用理會這封電郵。\n"
    ),
)


def deliver_code(services: Services, contact: str, code: str, locale: Locale) -> None:
    if is_email(contact):
        link = f"{SIGN_IN_LINK}?{urlencode({'contact': contact, 'code': code})}"
        subject = MAIL_SUBJECT.format_text(locale, code=code)
        services.mail_sender.send_mail(contact, subject, MAIL_BODY.format_text(locale, code=code, link=link))
    elif services.sms_sender is None:
        raise ApiError(ErrorCode.SMS_UNAVAILABLE, "SMS_GATEWAY_URL is not set")
    else:
        services.sms_sender.send_sms(contact, SMS_BODY.format_text(locale, code=code))
