from datetime import datetime

from leklek.core.schemas import ApiModel


class DeletionResponse(ApiModel):
    """Unless `isRequested`, `cancelDeadline` is the one that a request made now would get."""

    is_requested: bool
    cancel_deadline: datetime
