"""Sample photos, drawn with Pillow."""
