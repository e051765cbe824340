"""Imports and exports an industry's words as CSV, TSV or XLSX.

An import runs `reader.read_word_list`, then `planning.plan_import` for the preview, then `importing.apply_import`.
"""
