"""API, background worker and back office of Genba English."""
