"""Pure English and Japanese text rules. Nothing in this package performs I/O."""
