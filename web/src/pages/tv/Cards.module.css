.card {
  display: flex;
  flex-direction: column;
  min-width: 0;
  padding: 1.1em 1.6em;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 1.5em;
  background: var(--card);
}

.title,
.row {
  flex-shrink: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.title {
  margin-bottom: 0.4em;
  color: var(--text-secondary);
  font-size: 1.1em;
  font-weight: 800;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.queueName {
  font-weight: 700;
  letter-spacing: 0;
  text-transform: none;
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  border-top: 1px solid var(--border);
  font-size: 1.9em;
  font-weight: 600;
  line-height: 1.95;
}

.row b {
  display: inline-block;
  min-width: 3.6em;
  font-weight: 900;
}

.priority {
  color: var(--info);
}

.next {
  flex: 1;
}

.bookings .row {
  line-height: 1.65;
}

.bookings b {
  color: var(--booking);
}

.recent {
  padding: 0.8em 1.1em;
}

.recent .row {
  display: flex;
  align-items: center;
  font-size: 1.6em;
  font-weight: 500;
  line-height: 1.45;
}

.recent b {
  flex-shrink: 0;
  min-width: 2.9em;
  margin-right: 0.25em;
}

.singleLineText {
  overflow: hidden;
  text-overflow: ellipsis;
}

.wrappedText {
  display: -webkit-box;
  overflow: hidden;
  line-height: 1.15;
  white-space: normal;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: var(--line-count);
}

.empty {
  margin: auto;
  color: var(--text-secondary);
  font-size: 1.5em;
  text-align: center;
}

.hint {
  margin-top: 0.25em;
  color: var(--text-secondary);
  font-size: 1.2em;
  font-weight: 500;
}

.join {
  flex-direction: row;
  align-items: center;
  padding: 0.8em;
}

.qrCode {
  width: 9em;
  height: 9em;
  border-radius: 0.7em;
  background: var(--white);
  fill: var(--scrim);
  shape-rendering: crispEdges;
}

.joinText {
  min-width: 0;
  margin-left: 1em;
}

.joinText:only-child {
  margin: 0 auto;
  text-align: center;
}

.joinTitle {
  font-size: 1.5em;
  font-weight: 800;
  line-height: 1.15;
}
