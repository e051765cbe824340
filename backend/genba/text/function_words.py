"""Closed word classes, which multi-word terms never inflect."""

PARTICLES = frozenset({
    "about", "across", "ahead", "along", "apart", "around", "aside", "away", "back", "by", "down",
    "forward", "in", "off", "on", "out", "over", "through", "together", "up",
})  # fmt: skip

PREPOSITIONS = PARTICLES | {
    "after", "against", "as", "at", "before", "behind", "between", "for", "from", "into", "of",
    "onto", "per", "to", "under", "upon", "with", "within", "without",
}  # fmt: skip

POSSESSIVE_DETERMINERS = ("my", "your", "his", "her", "its", "our", "their")

FUNCTION_WORDS = PREPOSITIONS | {
    *POSSESSIVE_DETERMINERS,
    "a", "all", "an", "and", "any", "are", "could", "he", "how", "i", "if", "is", "it", "may",
    "me", "no", "not", "one's", "or", "please", "shall", "she", "so", "someone", "someone's",
    "something", "that", "the", "they", "this", "us", "we", "what", "would", "you",
}  # fmt: skip
