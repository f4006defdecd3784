"""Reads [[sentence, claim], ...] as JSON and writes whether each sentence entails its claim."""

import json
import sys

from transformers import pipeline

judge = pipeline("text-classification", model="facebook/bart-large-mnli")
pairs = [{"text": sentence, "text_pair": claim} for sentence, claim in json.load(sys.stdin)]
verdicts = [judge(pair, truncation=True)["label"] == "entailment" for pair in pairs]
json.dump(verdicts, sys.stdout)
