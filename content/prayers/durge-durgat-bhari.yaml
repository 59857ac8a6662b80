category: aarti
deity: durga
language: mr
title:
  hi: दुर्गे दुर्घट भारी
  roman: Durge Durghat Bhari
  en: Durge Durghat Bhari
alternativeTitles: [Durge Durgat Bhari, Marathi Devi Aarti, Devichi Aarti, देवीची आरती, दुर्गा आरती मराठी]
author:
  hi: नरहरि
  en: Narhari
occasion:
  hi: नवरात्रि में, और गणेशोत्सव में गणपति की आरती के बाद गाई जाने वाली मराठी आरती है।
  en: The Marathi aarti of the Goddess, sung during Navratri and after Ganpati's aarti in Ganeshotsav.
verses:
  - hi: |
      दुर्गे दुर्घट भारी तुजविण संसारी।
      अनाथनाथे अंबे करुणा विस्तारी।
      वारी वारी जन्ममरणाते वारी।
      हारी पडलो आता संकट निवारी ॥१॥
    roman: |
      Durge durghat bhari tujvin sansari
      Anathnathe Ambe karuna vistari
      Vaari vaari janmamaranate vaari
      Haari padlo aata sankat nivari
    en: >-
      O Durga, without you life in this world is very hard. Amba, guardian of the helpless,
      spread your compassion over us. Ward off, ward off birth and death. I lie defeated; now
      take my trouble away.
  - hi: |
      जय देवी जय देवी जय महिषासुरमथनी।
      सुरवर-ईश्वर-वरदे तारक संजीवनी॥
    roman: |
      Jai Devi jai Devi jai Mahishasurmathani
      Survar-ishwar-varde tarak sanjeevani
    en: >-
      Glory to you, Goddess, glory to you, slayer of Mahishasur. You grant boons to the greatest
      gods and their Lord; you are the saviour who restores life.
  - hi: |
      त्रिभुवनी भुवनी पाहता तुज ऐसी नाही।
      चारी श्रमले परंतु न बोलवे काही।
      साही विवाद करिता पडिले प्रवाही।
      ते तू भक्तांलागी पावसि लवलाही ॥२॥
      जय देवी जय देवी जय महिषासुरमथनी।
      सुरवर-ईश्वर-वरदे तारक संजीवनी॥
    roman: |
      Tribhuvani bhuvani pahata tuj aisi nahi
      Chaari shramle parantu na bolve kahi
      Saahi vivad karita padile pravahi
      Te tu bhaktanlagi pavasi lavlahi
      Jai Devi jai Devi jai Mahishasurmathani
      Survar-ishwar-varde tarak sanjeevani
    en: >-
      Search all three worlds, and there is none like you. The four Vedas grew weary and could
      say nothing of you; the six systems, still debating, were swept away by the stream. Yet to
      your devotees you come at once.
  - hi: |
      प्रसन्नवदने प्रसन्न होसी निजदासा।
      क्लेशापासुनि सोडी तोडी भवपाशा।
      अंबे तुजवाचून कोण पुरविल आशा।
      नरहरि तल्लीन झाला पदपंकजलेशा ॥३॥
      जय देवी जय देवी जय महिषासुरमथनी।
      सुरवर-ईश्वर-वरदे तारक संजीवनी॥
    roman: |
      Prasannavadane prasanna hosi nijdasa
      Kleshapasuni sodi todi bhavpasha
      Ambe tujvachun kon purvil aasha
      Narhari talleen jhala padpankajlesha
      Jai Devi jai Devi jai Mahishasurmathani
      Survar-ishwar-varde tarak sanjeevani
    en: >-
      Goddess of the gracious face, you look kindly on your servants. Free us from affliction
      and break the bonds of worldly life. Amba, who but you will fulfil our hopes? Narhari is
      absorbed in the dust of your lotus feet.
