"""The rules and queries behind the editors' back office."""
