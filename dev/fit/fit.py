"""Fits the sentence scorer to EXAMPLES and writes its two tables into FOLDER."""

import json
import random
import sys
from collections import Counter, defaultdict
from pathlib import Path

import torch
from torch import nn
from torch.nn.functional import dropout, normalize, pad
from transformers import AutoModel, AutoTokenizer

# As in scorer/vocabulary.ts.
PAIR, OPENING, HEADING, UNIT = 6, 3, 1, 1 / 32
OPENING_WORDS, HEADING_WORDS = 3, 6

ENCODER = "sentence-transformers/all-MiniLM-L6-v2"
VOCABULARY, MEANINGS, HIDDEN, EPOCHS, BATCH = 6000, 512, 32, 14, 12
# Key sentences, those like the written summaries, and leads.
AIMS = torch.tensor([1, 2, 1])


def common_words(examples):
    """A word of only one or two kinds of document would teach their subjects."""
    counts, genres = Counter(), defaultdict(set)
    sizes = Counter(example["genre"] for example in examples)
    for example in examples:
        for word in sorted({word for words in example["words"] for word in words}):
            counts[word] += sizes[example["genre"]] ** -0.5
            genres[word].add(example["genre"])
    words = [
        word
        for word, _ in counts.most_common()
        if word.isascii() and word.isalpha() and len(genres[word]) > 2
    ]
    return sorted(words[:VOCABULARY])


@torch.no_grad()
def meanings_of(words):
    """Weights fitted word by word overfit, so they are made from these. Row 0 is for unknown words."""
    model = AutoModel.from_pretrained(ENCODER)
    pieces = AutoTokenizer.from_pretrained(ENCODER)(
        words, padding=True, return_tensors="pt", return_special_tokens_mask=True
    )
    own = 1 - pieces.pop("special_tokens_mask")[..., None]
    views = (
        model(**pieces)[0] * pieces["attention_mask"][..., None],
        model.get_input_embeddings()(pieces["input_ids"]) * own,
    )
    meanings = torch.cat([normalize(view.sum(1)) for view in views], 1)
    axes, sizes, _ = torch.linalg.svd(meanings - meanings.mean(0), full_matrices=False)
    meanings = (axes * sizes)[:, :MEANINGS]
    return pad(meanings / meanings.std() / 4, (0, 0, 1, 0))


def as_tensors(example, rows):
    def bag(lists):
        pairs = [(at, rows.get(word, 0)) for at, words in enumerate(lists) for word in words]
        return torch.tensor(pairs, dtype=torch.long).reshape(-1, 2).T.contiguous()

    sentences, grades = example["words"], torch.tensor(example["grades"]).float()
    return {
        "bags": [
            bag(sentences),
            bag([None, *words][:-1] for words in sentences),
            bag(words[:1] + words[:OPENING_WORDS] for words in sentences),
            bag(words[:HEADING_WORDS] for words in example["headings"]),
        ],
        "scale": torch.tensor([[4 / (len(words) + 8) ** 0.5] for words in sentences]),
        "traits": torch.tensor(example["traits"]),
        "shares": normalize(grades, p=1, dim=0) * AIMS,
    }


class Scorer(nn.Module):
    def __init__(self, meanings, traits):
        super().__init__()
        inputs = traits.shape[1] + PAIR + OPENING + HEADING
        rest = (0, inputs - traits.shape[1])
        self.meanings = meanings
        self.mean = pad(traits.mean(0), rest)
        self.spread = pad(traits.std(0).clamp(min=0.15), rest, value=1)
        start = torch.tensor([0.03] * 2 * PAIR + [0.005] * (OPENING + HEADING))
        self.words = nn.Parameter(torch.randn(meanings.shape[1], len(start)) * start)
        self.sentence = nn.Linear(inputs, HIDDEN)
        self.document = nn.Linear(inputs, HIDDEN, bias=False)
        self.scores = nn.Linear(HIDDEN, 3, bias=False)

    def table(self):
        return self.meanings @ self.words

    def forward(self, example, columns):
        bags, traits = example["bags"], example["traits"]
        # Some documents lose their words, as those in other languages will.
        readable = float(random.random() > 0.1)
        second, first, opening, heading = (
            part.index_select(0, bag[1]) for part, bag in zip(columns, bags)
        )

        def sums(bag, values):
            kept = dropout(torch.full((len(values), 1), readable), 0.25)
            return torch.zeros(len(traits), values.shape[1]).index_add(0, bag[0], values * kept)

        pairs = sums(bags[0], (first + second).relu()) * example["scale"]
        inputs = torch.cat([traits, pairs, sums(bags[2], opening), sums(bags[3], heading)], 1)
        inputs = (inputs - self.mean) / self.spread
        hidden = self.sentence(inputs) + self.document(inputs.mean(0).detach())
        return self.scores(dropout(hidden.relu(), 0.2)).log_softmax(0)


def train(scorer, examples):
    words, *layers = scorer.parameters()
    batches = max(1, len(examples) // BATCH)
    optimizer = torch.optim.AdamW(
        [{"params": [words], "weight_decay": 1.2}, {"params": layers, "weight_decay": 0.1}]
    )
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, [0.004, 0.01], total_steps=EPOCHS * batches, pct_start=0.1
    )
    for _ in range(EPOCHS):
        random.shuffle(examples)
        for first in range(batches):
            optimizer.zero_grad()
            columns = [it.contiguous() for it in scorer.table().split([PAIR, PAIR, OPENING, HEADING], 1)]
            batch = examples[first::batches]
            sum(-(scorer(it, columns) * it["shares"]).sum() for it in batch).backward()
            optimizer.step()
            schedule.step()


@torch.no_grad()
def save(scorer, words, folder):
    def write(name, entries):
        lines = (f'"{key}":{json.dumps(value, separators=(",", ":"))}' for key, value in entries)
        (folder / name).write_text("{\n" + ",\n".join(lines) + "\n}\n")

    sentence, document = (it.weight / scorer.spread for it in (scorer.sentence, scorer.document))
    key, written, lead = scorer.scores.weight
    layers = {
        "bias": scorer.sentence.bias - (sentence + document) @ scorer.mean,
        "document": document.T,
        "sentence": sentence.T,
        "scores": torch.stack([0.4 * key + 0.6 * written, lead], 1),
    }
    write("layers.json", ((name, it.double().round(decimals=3).tolist()) for name, it in layers.items()))
    write("words.json", zip(words, (scorer.table()[1:] / UNIT).round().int().tolist()))


def main(examples_path, folder):
    random.seed(0)
    torch.manual_seed(0)
    with open(examples_path, encoding="utf-8") as lines:
        examples = [json.loads(line) for line in lines]
    words = common_words(examples)
    rows = {word: at + 1 for at, word in enumerate(words)}
    examples = [as_tensors(example, rows) for example in examples]
    scorer = Scorer(meanings_of(words), torch.cat([it["traits"] for it in examples]))
    train(scorer, examples)
    save(scorer, words, Path(folder))


main(*sys.argv[1:])
