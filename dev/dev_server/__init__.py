"""Development entries of the API and the worker, with their stand-ins and seed data."""
