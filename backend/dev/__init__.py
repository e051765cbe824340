"""The development entry point: the real server with stand-ins for the stores, Apple sign-in and mail."""
