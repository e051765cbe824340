"""English inflections that spelling rules cannot derive."""


def _parse_table(table: str) -> dict[str, tuple[str, ...]]:
    """Parse comma-separated rows, each a lemma followed by its forms."""
    rows = (row.split() for row in table.split(","))
    return {lemma: tuple(forms) for lemma, *forms in rows}


# Past tenses and past participles. They replace the regular form, which is listed if it exists.
IRREGULAR_PAST_FORMS = _parse_table("""
    arise arose arisen, awake awoke awoken, be was were been, bear bore borne born,
    beat beat beaten, become became, befall befell befallen, begin began begun, behold beheld,
    bend bent, beset beset, bet bet, bid bid bade bidden, bind bound, bite bit bitten, bleed bled,
    blow blew blown, break broke broken, breed bred, bring brought, build built,
    burn burned burnt, burst burst, buy bought, cast cast, catch caught, choose chose chosen,
    cling clung, come came, cost cost costed, creep crept, cut cut, deal dealt, dig dug,
    dive dived dove, do did done, draw drew drawn, dream dreamed dreamt, drink drank drunk,
    drive drove driven, dwell dwelled dwelt, eat ate eaten, fall fell fallen, feed fed, feel felt,
    fight fought, find found, fit fit fitted, flee fled, fling flung, fly flew flown,
    forbid forbade forbidden, forget forgot forgotten, forgive forgave forgiven,
    forgo forwent forgone, forsake forsook forsaken, freeze froze frozen, get got gotten,
    give gave given, go went gone, grind ground, grow grew grown, hang hung hanged, have had,
    hear heard, hide hid hidden, hit hit, hold held, hurt hurt, keep kept, kneel knelt kneeled,
    knit knit knitted, know knew known, lay laid, lead led, lean leaned leant, leap leaped leapt,
    learn learned learnt, leave left, lend lent, let let, lie lay lain lied, light lit lighted,
    lose lost, make made, mean meant, meet met, mow mowed mown, pay paid, plead pleaded pled,
    prove proved proven, put put, quit quit, read read, relay relayed, rid rid, ride rode ridden,
    ring rang rung, rise rose risen, run ran, saw sawed sawn, say said, see saw seen, seek sought,
    sell sold, send sent, set set, sew sewed sewn, shake shook shaken, shear sheared shorn,
    shed shed, shine shone shined, shoot shot, show showed shown, shrink shrank shrunk, shut shut,
    sing sang sung, sink sank sunk, sit sat, slay slew slain, sleep slept, slide slid, sling slung,
    slit slit, smell smelled smelt, sneak sneaked snuck, sow sowed sown, speak spoke spoken,
    speed sped speeded, spell spelled spelt, spend spent, spill spilled spilt, spin spun,
    spit spat, split split, spoil spoiled spoilt, spread spread, spring sprang sprung,
    stand stood, steal stole stolen, stick stuck, sting stung, stink stank stunk,
    stride strode stridden, strike struck stricken, string strung, strive strove striven strived,
    swear swore sworn, sweep swept, swell swelled swollen, swim swam swum, swing swung,
    take took taken, teach taught, tear tore torn, tell told, think thought, throw threw thrown,
    thrust thrust, tread trod trodden, wake woke woken, wear wore worn, weave wove woven weaved,
    wed wed wedded, weep wept, wet wet wetted, win won, wind wound, wring wrung,
    write wrote written
""")

# A verb made of one of these prefixes and an irregular verb inherits its forms: `undertook`.
VERB_PREFIXES = (
    "back", "broad", "co", "counter", "cross", "fore", "ghost", "hand", "in", "mis", "off", "out",
    "over", "pre", "proof", "re", "sight", "sub", "trouble", "type", "un", "under", "up", "with",
)  # fmt: skip

# Present tense forms. They replace the regular third person singular.
IRREGULAR_PRESENT_FORMS = _parse_table("be am is are, have has, quiz quizzes")

# These are added to the regular plural, which often exists too: `indexes` and `indices`.
IRREGULAR_PLURALS = _parse_table("""
    addendum addenda, alumna alumnae, alumnus alumni, antenna antennae, appendix appendices,
    bacterium bacteria, bureau bureaux, calf calves, child children, consortium consortia,
    corpus corpora, criterion criteria, curriculum curricula, datum data, die dice,
    erratum errata, focus foci, foot feet, formula formulae, fungus fungi, goose geese,
    grandchild grandchildren, half halves, hoof hooves, index indices, knife knives, larva larvae,
    leaf leaves, life lives, loaf loaves, louse lice, matrix matrices, maximum maxima,
    medium media, memorandum memoranda, midwife midwives, millennium millennia, minimum minima,
    mouse mice, nucleus nuclei, ox oxen, penny pence, person people, phenomenon phenomena,
    quiz quizzes, radius radii, salesperson salespeople, scarf scarves,
    schoolchild schoolchildren, self selves, serum sera, shelf shelves, bookshelf bookshelves,
    spectrum spectra, stimulus stimuli, stomach stomachs, stratum strata, syllabus syllabi,
    symposium symposia, tempo tempi, terminus termini, thief thieves, tooth teeth,
    vertebra vertebrae, wharf wharves, wife wives, housewife housewives, wolf wolves
""")

# Comparatives and superlatives of adjectives and adverbs. They replace the regular forms.
IRREGULAR_COMPARISONS = _parse_table("""
    bad worse worst, badly worse worst, far farther farthest further furthest, good better best,
    ill worse worst, little less least, many more most, much more most,
    old older oldest elder eldest, well better best
""")
