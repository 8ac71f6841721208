.neutral {
  --tone: var(--muted);
  --toneSoft: var(--sunken);
  --symbol: '–';
}
.info {
  --tone: var(--accent);
  --toneSoft: var(--accentSoft);
  --symbol: 'i';
}
.good {
  --tone: var(--good);
  --toneSoft: var(--goodSoft);
  --symbol: '✓';
}
.warn {
  --tone: var(--warn);
  --toneSoft: var(--warnSoft);
  --symbol: '!';
}
.bad {
  --tone: var(--bad);
  --toneSoft: var(--badSoft);
  --symbol: '!';
}

.badge,
.notice {
  background: var(--toneSoft);
  color: var(--tone);
}
.badge::before,
.notice::before {
  content: var(--symbol) / '';
  flex: none;
  width: 1rem;
  height: 1rem;
  border: 1px solid;
  border-radius: 50%;
  box-sizing: border-box;
  font-size: 0.625rem;
  font-weight: 600;
  line-height: 0.875rem;
  text-align: center;
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 8px 2px 4px;
  border-radius: 4px;
  font-size: 0.75rem;
  font-weight: 600;
  text-align: left;
}
.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 8px;
}
.notice::before {
  margin-top: 0.25rem;
}
.notice > div {
  min-width: 0;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 24px 16px;
  color: var(--muted);
  text-align: center;
}
.empty-state .button {
  justify-self: center;
}

.description-list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: 16px;
}
dt {
  color: var(--muted);
  font-size: 0.875rem;
}
dd {
  white-space: pre-line;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
th,
td {
  padding: 12px 8px;
  text-align: left;
}
th {
  padding-block: 8px;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
}
tr > :first-child {
  padding-left: 0;
}
tr > :last-child {
  padding-right: 0;
}
tbody tr {
  border-top: 1px solid var(--rule);
}
td a {
  font-weight: 600;
}
.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
/* Lets a long email address or file name break, instead of widening the table. */
td p {
  overflow-wrap: anywhere;
}
td.numeric,
.no-wrap {
  white-space: nowrap;
}
.equal-columns table {
  table-layout: fixed;
}
.scrollable {
  overflow-x: auto;
}

@media (width < 44em) {
  .stackable thead,
  .stackable td:has(> div:empty) {
    display: none;
  }
  .stackable tr {
    display: block;
    padding: 8px 0;
  }
  .stackable td {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: end;
    gap: 4px 16px;
    padding: 4px 0;
    overflow-wrap: anywhere;
    text-align: right;
    white-space: normal;
  }
  .stackable .no-wrap {
    white-space: normal;
  }
  .stackable td p:not(.hint) {
    text-align: left;
  }
  .stackable:first-child tr:first-child {
    border-top: 0;
  }
  .stackable td:first-child {
    justify-content: start;
    font-size: 1rem;
    text-align: left;
  }
  .stackable td:not(:first-child)::before {
    content: attr(data-label);
    flex: auto;
    color: var(--muted);
    text-align: left;
  }
}

.columns {
  display: flex;
  flex-wrap: wrap;
  gap: inherit;
}
.columns .section {
  display: flex;
  flex: 1 1 18rem;
  flex-direction: column;
  min-width: 0;
}
.columns form {
  flex: auto;
  align-content: stretch;
}
.columns .button {
  align-self: end;
}
.totals {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  gap: 4px 24px;
}
@media (width < 16em) {
  .totals {
    display: block;
  }
}
.signature {
  max-width: 100%;
  height: 5rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.signature path {
  vector-effect: non-scaling-stroke;
}
.logo {
  max-width: 100%;
  max-height: 6rem;
  border: 1px solid var(--rule);
  border-radius: 4px;
}

.link-list {
  padding: 0;
  list-style: none;
}
.link-list li {
  margin: 0;
  border-top: 1px solid var(--rule);
}
.link-list a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 8px 0;
  overflow-wrap: anywhere;
  text-decoration: none;
}
.link-list a::after {
  content: '›' / '';
}
.link-list a > :first-child {
  flex: auto;
}
.link-list .badge {
  flex: none;
}
