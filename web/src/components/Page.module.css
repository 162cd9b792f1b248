.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-width: 480px;
  margin: -44px auto 0;
  padding: 0 16px calc(24px + env(safe-area-inset-bottom));
}
