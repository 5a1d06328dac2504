<!doctype html><title>Family Storytelling</title>
