from uuid import uuid4

EARLIER = "2027-01-09T00:00:00.000Z"
NOW = "2027-01-10T01:02:03.456Z"
LATER = "2027-01-11T00:00:00.000Z"


def build_progress(word_id, **fields):
    return {
        "wordId": str(word_id),
        "phase": "studying",
        "step1Streak": 1,
        "step2Correct": 0,
        "lastStep2At": None,
        "wrongCount": 0,
        "memorisedAt": None,
        "updatedAt": NOW,
    } | fields


def build_bookmark(**fields):
    return {
        "id": str(uuid4()),
        "kind": "word",
        "text": "vacancy",
        "meaning": "空室",
        "note": None,
        "sourceType": "article",
        "sourceId": str(uuid4()),
        "sourceTitle": "Room Rates",
        "industryId": None,
        "createdAt": NOW,
        "updatedAt": NOW,
        "deletedAt": None,
    } | fields


def build_event(**fields):
    return {
        "id": str(uuid4()),
        "kind": "quiz",
        "startedAt": NOW,
        "localDate": "2027-01-10",
        "durationSec": 120,
        "wordsStudied": 10,
        "readingWords": None,
        "readingSec": None,
        "sourceId": None,
        "updatedAt": NOW,
    } | fields
