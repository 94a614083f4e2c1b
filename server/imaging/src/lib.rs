//! Decodes, orients, resizes and encodes uploaded photos.
