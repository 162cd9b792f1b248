.header {
  height: calc(132px + env(safe-area-inset-top));
  background: var(--border);
}

.card {
  display: grid;
  gap: 24px;
  width: calc(100% - 32px);
  max-width: 448px;
  margin: -44px auto 0;
  padding: 24px 20px;
  border-radius: 22px;
  background: var(--card);
}

.title,
.block {
  height: 52px;
  border-radius: 14px;
  background: var(--inset);
  animation: pulse 0.8s ease-in-out infinite alternate;
}

.title {
  width: 60%;
  height: 32px;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
