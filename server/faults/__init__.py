"""Books through two API processes while each service is killed in turn: `python -m faults`."""
