.brand {
  background: var(--brand-tint);
  color: var(--brand);
}

.success {
  background: var(--success-tint);
  color: var(--success);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.info {
  background: var(--info-tint);
  color: var(--info);
}

.booking {
  background: var(--booking-tint);
  color: var(--booking);
}

.neutral {
  background: var(--inset);
  color: var(--text-secondary);
}
