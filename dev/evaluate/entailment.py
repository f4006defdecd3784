"""Reads [[sentence, claim], ...] as JSON and writes whether each sentence entails its claim."""

import json
import sys
from functools import cache

from transformers import pipeline

judge = pipeline("text-classification", model="facebook/bart-large-mnli")


@cache
def entails(sentence, claim):
    verdict = judge({"text": sentence, "text_pair": claim}, truncation=True)
    return verdict["label"] == "entailment"


json.dump([entails(*pair) for pair in json.load(sys.stdin)], sys.stdout)
