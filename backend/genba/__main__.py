from genba.cli import app

app(prog_name="genba")
