"""One module per section of the back office: its form, and how the form maps to an item."""
