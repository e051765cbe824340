"""The pages that import and export an industry's word list."""
