"""Country-pair tension scores, the global alert tier and the defence activity index."""
