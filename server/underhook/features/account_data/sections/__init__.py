"""The statements of the data export, by section name.

Each names its columns, so that a new column is never exported by accident. References are exported
as titles and names instead of ids. Rows are sorted by their first column.
"""
