"""The limits of an imported file."""

from genba.services.word_lists.columns import Column

BYTES_PER_MEBIBYTE = 1024 * 1024

MAXIMUM_FILE_MEBIBYTES = 10
MAXIMUM_FILE_BYTES = MAXIMUM_FILE_MEBIBYTES * BYTES_PER_MEBIBYTE
MAXIMUM_UNPACKED_MEBIBYTES = 40
MAXIMUM_ROW_COUNT = 20_000
MAXIMUM_COLUMN_COUNT = 100
HEADER_SEARCH_ROW_COUNT = 30

# The back office's word and unit forms apply the same lengths.
MAXIMUM_LENGTH_BY_COLUMN = {
    Column.UNIT_TITLE: 100,
    Column.HEADWORD: 100,
    Column.PART_OF_SPEECH: 100,
    Column.MEANINGS_JA: 1000,
    Column.EXAMPLE_EN: 1000,
    Column.EXAMPLE_JA: 1000,
    Column.TTS_TEXT: 200,
}
