"""Writes a SmolLM2 or SmolLM3 model as GGUF: smollm-to-gguf.py <repository> <file> <F16, Q8_0 or Q4_0>."""

import json
import sys
from pathlib import Path

import gguf
import ml_dtypes  # noqa: F401  Teaches numpy bfloat16.
from huggingface_hub import snapshot_download
from safetensors.numpy import load_file

repository, target, precision = sys.argv[1:]
folder = Path(snapshot_download(repository, allow_patterns=["*config.json", "tokenizer.json", "*.jinja", "model*.safetensors"]))
config = json.loads((folder / "config.json").read_text())
heads, key_heads = config["num_attention_heads"], config["num_key_value_heads"]
architecture = config["model_type"]

writer = gguf.GGUFWriter(target, architecture)
writer.add_name(repository.split("/")[1])
writer.add_block_count(config["num_hidden_layers"])
writer.add_context_length(config["max_position_embeddings"])
writer.add_embedding_length(config["hidden_size"])
writer.add_feed_forward_length(config["intermediate_size"])
writer.add_head_count(heads)
writer.add_head_count_kv(key_heads)
writer.add_layer_norm_rms_eps(config["rms_norm_eps"])
writer.add_rope_freq_base(config["rope_theta"])

tokenizer = json.loads((folder / "tokenizer.json").read_text())
special = {token["content"]: token["id"] for token in tokenizer["added_tokens"]}
ids = tokenizer["model"]["vocab"] | special
tokens = sorted(ids, key=ids.get)
writer.add_tokenizer_model("gpt2")
writer.add_tokenizer_pre("llama-bpe" if architecture == "smollm3" else "smollm")
writer.add_token_list(tokens)
writer.add_token_types([gguf.TokenType.CONTROL if token in special else gguf.TokenType.NORMAL for token in tokens])
writer.add_add_bos_token(False)
gguf.SpecialVocab(folder, load_merges=True).add_to_gguf(writer, quiet=True)

names = gguf.get_tensor_name_map(gguf.MODEL_ARCH.LLAMA, config["num_hidden_layers"])
for name, weights in (tensor for file in sorted(folder.glob("*.safetensors")) for tensor in load_file(file).items()):
    # llama.cpp rotates neighbouring pairs of a head's dimensions; these weights pair its two halves.
    if rotated := {"q_proj": heads, "k_proj": key_heads}.get(name.split(".")[-2]):
        weights = weights.reshape(rotated, 2, -1, weights.shape[1]).swapaxes(1, 2).reshape(weights.shape)
    # The embedding is also the output layer, which four bits would spoil.
    finer = "F32" if weights.ndim == 1 else "Q8_0" if "embed" in name and precision == "Q4_0" else None
    kind = gguf.GGMLQuantizationType[finer or precision]
    data = gguf.quantize(weights.astype("float32"), kind)
    writer.add_tensor(names.get_name(name, try_suffixes=[".weight"]), data, raw_dtype=kind)

writer.write_header_to_file()
writer.write_kv_data_to_file()
writer.write_tensors_to_file()
writer.close()
