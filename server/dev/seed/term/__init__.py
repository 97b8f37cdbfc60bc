"""Weeks of generated homework for a demo child."""
