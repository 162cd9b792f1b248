.overlay,
.scrim {
  position: fixed;
  z-index: 2;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
}

.overlay {
  display: flex;
  align-items: flex-end;
  justify-content: center;
}

.scrim {
  background: var(--scrim);
  opacity: 0.5;
}

.sheet {
  z-index: 3;
  display: grid;
  gap: 10px;
  width: 100%;
  max-width: 480px;
  max-height: 100%;
  overflow-y: auto;
  padding: 10px 20px calc(20px + env(safe-area-inset-bottom));
  border-radius: 24px 24px 0 0;
  outline: 0;
  background: var(--card);
  animation: slide 0.2s ease-out;
}

.sheet::before {
  content: '';
  width: 40px;
  height: 4px;
  margin: 0 auto 6px;
  border-radius: 2px;
  background: var(--border);
}

.title {
  font-size: 1.25rem;
  font-weight: 800;
}

.text {
  margin-bottom: 8px;
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

@keyframes slide {
  from {
    transform: translateY(100%);
  }
}
