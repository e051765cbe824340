"""Import and export of an industry's word list."""

from fastapi import APIRouter

router = APIRouter()
