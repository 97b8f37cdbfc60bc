"""Subjects and grades of the Hong Kong school system."""

from enum import StrEnum


class Subject(StrEnum):
    MATHS = "maths"
    ENGLISH = "english"
    CHINESE = "chinese"


class Grade(StrEnum):
    """School year. The values sort in school order (K < P < S), so grades compare with `<`."""

    K1 = "K1"
    K2 = "K2"
    K3 = "K3"
    P1 = "P1"
    P2 = "P2"
    P3 = "P3"
    P4 = "P4"
    P5 = "P5"
    P6 = "P6"
    S1 = "S1"
    S2 = "S2"
    S3 = "S3"
    S4 = "S4"
    S5 = "S5"
    S6 = "S6"
