"""Where a worksheet's questions come from."""
