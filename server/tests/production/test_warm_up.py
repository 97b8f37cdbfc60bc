import subprocess
import sys


def test_warm_up_imports_sympy_but_not_the_ocr_runtime():
    script = (
        "import sys, leklek.warm_up; leklek.warm_up.fill_caches();"
        "print(*sys.modules.keys() & {'sympy', 'onnxruntime'})"
    )

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "sympy"
