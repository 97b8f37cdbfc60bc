import subprocess
import sys


def test_loading_the_detector_keeps_denormals_on_the_calling_thread():
    # A new process, because onnxruntime sets the floating-point mode for its first session only.
    script = (
        "import sys; from leklek.marking.ocr.detector import load_detector; load_detector();"
        "print(sys.float_info.min / 2 > 0)"
    )

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "True\n"
