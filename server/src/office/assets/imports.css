progress {
  width: 100%;
  accent-color: var(--accent);
}

.scrollable :is(th, td) {
  white-space: nowrap;
}

.field-with-button {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  scroll-margin-top: 7rem;
}
.field-with-button .field {
  flex-basis: 20rem;
}

.sticky-actions {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  border-top: 1px solid var(--rule);
  background: var(--canvas);
}
html:has(.sticky-actions) {
  scroll-padding-bottom: 9rem;
}

/* A fixed value applies only while no column is chosen. */
.mapping-table tr:has(option:checked:not(:first-child)) td:last-child {
  visibility: hidden;
}

@media (width >= 44em) {
  .mapping-table table {
    table-layout: fixed;
  }
  .mapping-table th:nth-child(2) {
    width: 54%;
  }
  .mapping-table td {
    padding-block: 6px;
  }
}

@media (width < 44em) {
  .mapping-table .stackable td {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 4px;
    text-align: left;
  }
  .mapping-table .stackable td:nth-child(2)::before,
  .mapping-table tr:has(option:checked:not(:first-child)) td:last-child {
    display: none;
  }
}
