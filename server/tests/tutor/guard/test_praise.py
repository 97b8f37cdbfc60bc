import pytest

from leklek.tutor.guard.praise import confirms_answer, expresses_approval, rejects_answer


@pytest.mark.parametrize(
    "text", ["That’s right!", "12 is absolutely correct.", "You got it.", "答對了！", "沒錯。"]
)
def test_confirmation_is_recognized(text):
    assert confirms_answer(text)


@pytest.mark.parametrize("text", ["Yes, 12!", "Well done.", "Perfect!", "對，12。", "做得好！"])
def test_approval_is_recognized(text):
    assert expresses_approval(text)


@pytest.mark.parametrize(
    "text",
    [
        "Good try!",
        "That's not right.",
        "Check if it is correct.",
        "Do you think that is right?",
        "Start on the right.",
        "還未答對。",
        "對不對？",
        "你一定能答對。",
    ],
)
def test_encouragement_is_no_verdict(text):
    assert not confirms_answer(text)
    assert not expresses_approval(text)


@pytest.mark.parametrize("text", ["Not quite.", "Hmm, that's wrong.", "還不對。"])
def test_rejection_is_recognized(text):
    assert rejects_answer(text)
