"""The parts of speech that catalogue words and dictionary entries may have."""

WORD_PARTS_OF_SPEECH = ("noun", "verb", "adjective", "adverb", "phrase")

DICTIONARY_PARTS_OF_SPEECH = (
    *WORD_PARTS_OF_SPEECH,
    "preposition",
    "conjunction",
    "pronoun",
    "determiner",
    "auxiliary",
    "interjection",
    "number",
    "abbreviation",
    "contraction",
    "prefix",
)
