import re
from email.message import EmailMessage

SIGN_IN_CODE_PATTERN = re.compile(r"([0-9]{6}) is your Mendbook code")


class ConsoleMailer:
    """Prints each message and keeps the sign-in codes, oldest first."""

    def __init__(self) -> None:
        self._sent_codes: list[dict[str, str]] = []

    async def send_message(self, message: EmailMessage) -> None:
        recipient, subject = str(message["To"]), str(message["Subject"])
        print(f"Mail to {recipient}: {subject}", flush=True)
        if match := SIGN_IN_CODE_PATTERN.fullmatch(subject):
            self._sent_codes.append({"email": recipient, "code": match[1]})
        elif body := message.get_body(("plain",)):
            print(body.get_content(), flush=True)

    def find_latest_code(self, email: str | None) -> dict[str, str] | None:
        """Return `{email, code}` for the latest code sent to `email`, or to anyone if None."""
        matches = (sent for sent in reversed(self._sent_codes) if email in (None, sent["email"]))
        return next(matches, None)
