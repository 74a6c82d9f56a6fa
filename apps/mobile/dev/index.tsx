import { registerRootComponent } from "expo";
import { useEffect, useState } from "react";
import type { Services } from "@/lib/services";
import { Root } from "@/Root";
import { createDevServices } from "./dev-services";

const servicesPromise = createDevServices();

registerRootComponent(function DevApp() {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    void servicesPromise.then(setServices);
  }, []);
  return services && <Root services={services} />;
});
