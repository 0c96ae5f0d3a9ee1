"""The parts of the Tryton connector. `docs/erp-tryton.md` describes the mapping."""
