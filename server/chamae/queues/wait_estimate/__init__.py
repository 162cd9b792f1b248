"""Wait estimates: a pure, deterministic replay of the call order. See docs/wait-estimate.md."""
