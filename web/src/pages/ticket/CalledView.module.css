.screen {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  gap: 24px;
  min-height: 100vh;
  padding: 48px 20px;
  background: var(--header-gradient);
  color: var(--on-header);
  text-align: center;
}

.bell {
  position: relative;
  display: grid;
  place-items: center;
  width: 92px;
  height: 92px;
  margin: 0 auto 44px;
  border-radius: 50%;
  background: var(--on-header);
  color: var(--header-accent);
}

.bell::before {
  content: '';
  position: absolute;
  top: -20px;
  left: -20px;
  width: 132px;
  height: 132px;
  border-radius: 50%;
  background: var(--on-header);
  opacity: 0.14;
  animation: pulse 0.9s ease-in-out infinite alternate;
}

.title {
  font-size: 2.375rem;
  font-weight: 900;
  letter-spacing: -0.03em;
  line-height: 1.1;
}

.code {
  margin: 8px 0 20px;
  font-size: 84px;
  font-weight: 900;
  letter-spacing: -0.04em;
  line-height: 1.1;
}

.direction {
  font-size: 1.0625rem;
  font-weight: 500;
}

.servicePoint {
  display: inline-block;
  max-width: 100%;
  margin-top: 12px;
  padding: 10px 28px;
  border-radius: 20px;
  background: var(--on-header);
  color: var(--header-accent);
  font-size: 1.875rem;
  font-weight: 900;
  letter-spacing: -0.02em;
}

@keyframes pulse {
  to {
    transform: scale(1.14);
  }
}
