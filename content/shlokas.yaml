- source: Bhagavad Gita 2.47
  sourceHi: भगवद्गीता 2.47
  devanagari: |
    कर्मण्येवाधिकारस्ते मा फलेषु कदाचन।
    मा कर्मफलहेतुर्भूर्मा ते सङ्गोऽस्त्वकर्मणि॥
  roman: |
    Karmanye vadhikaraste ma phaleshu kadachana
    Ma karma-phala-hetur bhur ma te sangostvakarmani
  meaningEn: >-
    Your right is to the work alone, never to its fruits. Do not act for the reward, and do not
    cling to inaction.
  meaningHi: >-
    तुम्हारा अधिकार केवल कर्म पर है, उसके फल पर कभी नहीं। न फल के लिए कर्म करो, न कर्म छोड़ने में
    आसक्त होओ।

- source: Bhagavad Gita 5.24
  sourceHi: भगवद्गीता 5.24
  devanagari: |
    योऽन्तःसुखोऽन्तरारामस्तथान्तर्ज्योतिरेव यः।
    स योगी ब्रह्मनिर्वाणं ब्रह्मभूतोऽधिगच्छति॥
  roman: |
    Yontah-sukhontar-aramas tathantar-jyotir eva yah
    Sa yogi Brahma-nirvanam Brahma-bhutodhigachchhati
  meaningEn: >-
    The yogi whose happiness, delight and light are all within becomes one with Brahman and attains
    its perfect peace.
  meaningHi: >-
    जिसका सुख, आनंद और प्रकाश उसके भीतर ही है, वह योगी ब्रह्मरूप होकर ब्रह्म की परम शांति पाता है।

- source: Isha Upanishad 1
  sourceHi: ईशावास्य उपनिषद् 1
  devanagari: |
    ईशा वास्यमिदं सर्वं यत्किञ्च जगत्यां जगत्।
    तेन त्यक्तेन भुञ्जीथा मा गृधः कस्य स्विद्धनम्॥
  roman: |
    Isha vasyam idam sarvam yat kincha jagatyam jagat
    Tena tyaktena bhunjitha ma gridhah kasya svid dhanam
  meaningEn: >-
    All that moves in this world is pervaded by the Lord. Enjoy it in a spirit of letting go, and
    covet no one's wealth.
  meaningHi: >-
    इस जगत में जो कुछ भी है, सब ईश्वर से व्याप्त है। त्याग के भाव से उसका उपभोग करो और किसी के धन का
    लोभ मत करो।

- source: Bhagavad Gita 10.20
  sourceHi: भगवद्गीता 10.20
  devanagari: |
    अहमात्मा गुडाकेश सर्वभूताशयस्थितः।
    अहमादिश्च मध्यं च भूतानामन्त एव च॥
  roman: |
    Aham atma Gudakesha sarva-bhutashaya-sthitah
    Aham adish cha madhyam cha bhutanam anta eva cha
  meaningEn: >-
    I am the Self, Arjuna, seated in the heart of every being. I am the beginning, the middle and
    the end of all beings.
  meaningHi: >-
    हे अर्जुन, मैं सब प्राणियों के हृदय में स्थित आत्मा हूँ। मैं ही सबका आदि, मध्य और अंत हूँ।

- source: Bhagavad Gita 2.64
  sourceHi: भगवद्गीता 2.64
  devanagari: |
    रागद्वेषवियुक्तैस्तु विषयानिन्द्रियैश्चरन्।
    आत्मवश्यैर्विधेयात्मा प्रसादमधिगच्छति॥
  roman: |
    Raga-dvesha-viyuktais tu vishayan indriyaish charan
    Atma-vashyair vidheyatma prasadam adhigachchhati
  meaningEn: >-
    One who is self-controlled, moving through the world with senses mastered and free of craving
    and aversion, finds serenity.
  meaningHi: >-
    जो संयमी मनुष्य राग-द्वेष से रहित और वश में की हुई इंद्रियों से विषयों के बीच विचरता है, वह मन
    की प्रसन्नता पाता है।

- source: Bhagavad Gita 6.30
  sourceHi: भगवद्गीता 6.30
  devanagari: |
    यो मां पश्यति सर्वत्र सर्वं च मयि पश्यति।
    तस्याहं न प्रणश्यामि स च मे न प्रणश्यति॥
  roman: |
    Yo mam pashyati sarvatra sarvam cha mayi pashyati
    Tasyaham na pranashyami sa cha me na pranashyati
  meaningEn: >-
    Whoever sees me everywhere, and sees everything in me, never loses me and is never lost to me.
  meaningHi: >-
    जो मुझे सबमें और सबको मुझमें देखता है, उससे मैं कभी ओझल नहीं होता और वह मुझसे कभी ओझल नहीं होता।

- source: Bhagavad Gita 17.15
  sourceHi: भगवद्गीता 17.15
  devanagari: |
    अनुद्वेगकरं वाक्यं सत्यं प्रियहितं च यत्।
    स्वाध्यायाभ्यसनं चैव वाङ्मयं तप उच्यते॥
  roman: |
    Anudvega-karam vakyam satyam priya-hitam cha yat
    Svadhyayabhyasanam chaiva vangmayam tapa uchyate
  meaningEn: >-
    Words that cause no distress, that are true, kind and helpful, and the regular study of
    scripture: these are the discipline of speech.
  meaningHi: >-
    किसी को कष्ट न देने वाले, सत्य, प्रिय और हितकारी वचन तथा स्वाध्याय का अभ्यास वाणी का तप कहलाते
    हैं।

- source: Hitopadesha
  sourceHi: हितोपदेश
  devanagari: |
    उद्यमेन हि सिध्यन्ति कार्याणि न मनोरथैः।
    न हि सुप्तस्य सिंहस्य प्रविशन्ति मुखे मृगाः॥
  roman: |
    Udyamena hi sidhyanti karyani na manorathaih
    Na hi suptasya simhasya pravishanti mukhe mrigah
  meaningEn: >-
    Work is accomplished by effort, not by wishing. Deer do not walk into the mouth of a sleeping
    lion.
  meaningHi: >-
    काम परिश्रम से पूरे होते हैं, केवल इच्छा करने से नहीं। सोते हुए सिंह के मुँह में हिरन अपने आप
    नहीं चले आते।

- source: Bhagavad Gita 4.22
  sourceHi: भगवद्गीता 4.22
  devanagari: |
    यदृच्छालाभसन्तुष्टो द्वन्द्वातीतो विमत्सरः।
    समः सिद्धावसिद्धौ च कृत्वापि न निबध्यते॥
  roman: |
    Yadrichchha-labha-santushto dvandvatito vimatsarah
    Samah siddhavasiddhau cha kritvapi na nibadhyate
  meaningEn: >-
    Content with what comes, beyond life's opposites, free of envy and the same in success and
    failure, one acts and yet is not bound.
  meaningHi: >-
    जो सहज मिले हुए में संतुष्ट है, द्वंद्वों और ईर्ष्या से परे है और सफलता-असफलता में समान है, वह
    कर्म करके भी नहीं बँधता।

- source: Bhagavad Gita 9.18
  sourceHi: भगवद्गीता 9.18
  devanagari: |
    गतिर्भर्ता प्रभुः साक्षी निवासः शरणं सुहृत्।
    प्रभवः प्रलयः स्थानं निधानं बीजमव्ययम्॥
  roman: |
    Gatir bharta prabhuh sakshi nivasah sharanam suhrit
    Prabhavah pralayah sthanam nidhanam bijam avyayam
  meaningEn: >-
    I am the goal, the sustainer, the Lord and the witness; the home, the refuge and the friend. I
    am the origin and the end, the ground, the resting place and the imperishable seed.
  meaningHi: >-
    मैं ही गति, पालनकर्ता, स्वामी, साक्षी, निवास, शरण और मित्र हूँ। मैं ही उत्पत्ति, प्रलय, आधार,
    निधान और अविनाशी बीज हूँ।

- source: Bhagavad Gita 2.3
  sourceHi: भगवद्गीता 2.3
  devanagari: |
    क्लैब्यं मा स्म गमः पार्थ नैतत्त्वय्युपपद्यते।
    क्षुद्रं हृदयदौर्बल्यं त्यक्त्वोत्तिष्ठ परन्तप॥
  roman: |
    Klaibyam ma sma gamah Partha naitat tvayyupapadyate
    Kshudram hridaya-daurbalyam tyaktvottishtha Parantapa
  meaningEn: >-
    Do not give in to weakness, Arjuna; it does not become you. Cast off this petty faintness of
    heart and rise.
  meaningHi: >-
    हे अर्जुन, कायरता मत अपनाओ, यह तुम्हें शोभा नहीं देती। हृदय की इस तुच्छ दुर्बलता को छोड़कर उठ
    खड़े होओ।

- source: Mundaka Upanishad 3.1.6
  sourceHi: मुण्डक उपनिषद् 3.1.6
  devanagari: |
    सत्यमेव जयते नानृतं
    सत्येन पन्था विततो देवयानः।
    येनाक्रमन्त्यृषयो ह्याप्तकामा
    यत्र तत्सत्यस्य परमं निधानम्॥
  roman: |
    Satyam eva jayate nanritam
    Satyena pantha vitato deva-yanah
    Yenakramantyrishayo hyapta-kama
    Yatra tat satyasya paramam nidhanam
  meaningEn: >-
    Truth alone triumphs, not falsehood. Truth lays out the divine path by which the sages, their
    desires fulfilled, reach its highest home.
  meaningHi: >-
    सत्य की ही जीत होती है, असत्य की नहीं। सत्य से ही वह देवमार्ग बनता है जिससे पूर्णकाम ऋषि सत्य के
    परम धाम तक पहुँचते हैं।

- source: Bhagavad Gita 5.25
  sourceHi: भगवद्गीता 5.25
  devanagari: |
    लभन्ते ब्रह्मनिर्वाणमृषयः क्षीणकल्मषाः।
    छिन्नद्वैधा यतात्मानः सर्वभूतहिते रताः॥
  roman: |
    Labhante Brahma-nirvanam rishayah kshina-kalmashah
    Chhinna-dvaidha yatatmanah sarva-bhuta-hite ratah
  meaningEn: >-
    Sages who are cleansed of sin, free of doubt, self-controlled and devoted to the good of all
    beings attain the peace of Brahman.
  meaningHi: >-
    जिनके पाप और संशय मिट गए हैं, जो संयमी हैं और सब प्राणियों के हित में लगे हैं, वे ऋषि ब्रह्म की
    परम शांति पाते हैं।

- source: Bhagavad Gita 10.41
  sourceHi: भगवद्गीता 10.41
  devanagari: |
    यद्यद्विभूतिमत्सत्त्वं श्रीमदूर्जितमेव वा।
    तत्तदेवावगच्छ त्वं मम तेजोंऽशसम्भवम्॥
  roman: |
    Yad yad vibhutimat sattvam shrimad urjitam eva va
    Tat tad evavagachchha tvam mama tejomsha-sambhavam
  meaningEn: >-
    Whatever is glorious, beautiful or mighty, know that it springs from a spark of my splendour.
  meaningHi: >-
    जो कुछ भी ऐश्वर्य, सौंदर्य या शक्ति से युक्त है, उसे मेरे ही तेज के अंश से उत्पन्न जानो।

- source: Bhagavad Gita 2.65
  sourceHi: भगवद्गीता 2.65
  devanagari: |
    प्रसादे सर्वदुःखानां हानिरस्योपजायते।
    प्रसन्नचेतसो ह्याशु बुद्धिः पर्यवतिष्ठते॥
  roman: |
    Prasade sarva-duhkhanam hanir asyopajayate
    Prasanna-chetaso hyashu buddhih paryavatishthate
  meaningEn: >-
    In serenity all sorrows come to an end. When the heart is serene, understanding soon grows
    steady.
  meaningHi: >-
    मन प्रसन्न और निर्मल होने पर सब दुख मिट जाते हैं। प्रसन्न चित्त वाले की बुद्धि शीघ्र ही स्थिर हो
    जाती है।

- source: Bhagavad Gita 6.32
  sourceHi: भगवद्गीता 6.32
  devanagari: |
    आत्मौपम्येन सर्वत्र समं पश्यति योऽर्जुन।
    सुखं वा यदि वा दुःखं स योगी परमो मतः॥
  roman: |
    Atmaupamyena sarvatra samam pashyati yorjuna
    Sukham va yadi va duhkham sa yogi paramo matah
  meaningEn: >-
    The highest yogi, Arjuna, is one who sees the joy and sorrow of every being as his own.
  meaningHi: >-
    हे अर्जुन, जो सबके सुख और दुख को अपने सुख-दुख के समान देखता है, वही परम योगी माना गया है।

- source: Rigveda 10.191.2
  sourceHi: ऋग्वेद 10.191.2
  devanagari: |
    सं गच्छध्वं सं वदध्वं सं वो मनांसि जानताम्।
    देवा भागं यथा पूर्वे सञ्जानाना उपासते॥
  roman: |
    Sam gachchhadhvam sam vadadhvam sam vo manamsi janatam
    Deva bhagam yatha purve sanjanana upasate
  meaningEn: >-
    Walk together, speak together and let your minds be in accord, as the gods of old took their
    share in harmony.
  meaningHi: >-
    साथ चलो, मिलकर बोलो और तुम्हारे मन एक हों, जैसे प्राचीन काल में देवता एकमत होकर अपना भाग ग्रहण
    करते थे।

- source: Bhagavad Gita 17.16
  sourceHi: भगवद्गीता 17.16
  devanagari: |
    मनःप्रसादः सौम्यत्वं मौनमात्मविनिग्रहः।
    भावसंशुद्धिरित्येतत्तपो मानसमुच्यते॥
  roman: |
    Manah-prasadah saumyatvam maunam atma-vinigrahah
    Bhava-samshuddhir ityetat tapo manasam uchyate
  meaningEn: >-
    Serenity, gentleness, silence, self-restraint and purity of heart: these are the discipline of
    the mind.
  meaningHi: >-
    मन की प्रसन्नता, सौम्यता, मौन, आत्मसंयम और भावों की पवित्रता मन का तप कहलाते हैं।

- source: Bhagavad Gita 4.24
  sourceHi: भगवद्गीता 4.24
  devanagari: |
    ब्रह्मार्पणं ब्रह्म हविर्ब्रह्माग्नौ ब्रह्मणा हुतम्।
    ब्रह्मैव तेन गन्तव्यं ब्रह्मकर्मसमाधिना॥
  roman: |
    Brahmarpanam Brahma havir Brahmagnau Brahmana hutam
    Brahmaiva tena gantavyam Brahma-karma-samadhina
  meaningEn: >-
    The offering is Brahman and the oblation is Brahman, poured by Brahman into the fire of Brahman.
    One who sees Brahman in all action reaches Brahman.
  meaningHi: >-
    अर्पण ब्रह्म है, हवि ब्रह्म है और ब्रह्मरूपी अग्नि में आहुति देने वाला भी ब्रह्म है। जो हर कर्म
    में ब्रह्म को देखता है, वह ब्रह्म को ही पाता है।

- source: Bhagavad Gita 9.22
  sourceHi: भगवद्गीता 9.22
  devanagari: |
    अनन्याश्चिन्तयन्तो मां ये जनाः पर्युपासते।
    तेषां नित्याभियुक्तानां योगक्षेमं वहाम्यहम्॥
  roman: |
    Ananyash chintayanto mam ye janah paryupasate
    Tesham nityabhiyuktanam yoga-kshemam vahamyaham
  meaningEn: >-
    To those who worship me with constant, undivided thought, I bring what they lack and preserve
    what they have.
  meaningHi: >-
    जो अनन्य भाव से मेरा चिंतन करते हुए सदा मेरी उपासना करते हैं, उनकी आवश्यकताओं और रक्षा का भार
    मैं स्वयं उठाता हूँ।

- source: Bhagavad Gita 2.13
  sourceHi: भगवद्गीता 2.13
  devanagari: |
    देहिनोऽस्मिन्यथा देहे कौमारं यौवनं जरा।
    तथा देहान्तरप्राप्तिर्धीरस्तत्र न मुह्यति॥
  roman: |
    Dehinosmin yatha dehe kaumaram yauvanam jara
    Tatha dehantara-praptir dhiras tatra na muhyati
  meaningEn: >-
    As the soul passes through childhood, youth and old age in this body, so it passes into another.
    The wise are not bewildered by this.
  meaningHi: >-
    जैसे इस शरीर में आत्मा को बचपन, यौवन और बुढ़ापा मिलते हैं, वैसे ही दूसरा शरीर मिलता है। धीर
    व्यक्ति इससे मोह में नहीं पड़ता।

- source: Katha Upanishad 1.3.14
  sourceHi: कठ उपनिषद् 1.3.14
  devanagari: |
    उत्तिष्ठत जाग्रत
    प्राप्य वरान्निबोधत।
    क्षुरस्य धारा निशिता दुरत्यया
    दुर्गं पथस्तत्कवयो वदन्ति॥
  roman: |
    Uttishthata jagrata
    Prapya varan nibodhata
    Kshurasya dhara nishita duratyaya
    Durgam pathas tat kavayo vadanti
  meaningEn: >-
    Arise, awake, seek out the great teachers and learn. The wise say that the path is sharp as a
    razor's edge and hard to cross.
  meaningHi: >-
    उठो, जागो और श्रेष्ठ जनों के पास जाकर ज्ञान पाओ। ज्ञानी कहते हैं कि यह मार्ग छुरे की तेज धार
    जैसा दुर्गम है।

- source: Bhagavad Gita 5.29
  sourceHi: भगवद्गीता 5.29
  devanagari: |
    भोक्तारं यज्ञतपसां सर्वलोकमहेश्वरम्।
    सुहृदं सर्वभूतानां ज्ञात्वा मां शान्तिमृच्छति॥
  roman: |
    Bhoktaram yagya-tapasam sarva-loka-maheshvaram
    Suhridam sarva-bhutanam gyatva mam shantim richchhati
  meaningEn: >-
    Knowing me as the one who receives all sacrifice and austerity, the great Lord of all worlds and
    the friend of every being, one finds peace.
  meaningHi: >-
    मुझे सब यज्ञों और तपों का भोक्ता, सब लोकों का महेश्वर और सब प्राणियों का हितैषी जानकर मनुष्य
    शांति पाता है।

- source: Bhagavad Gita 11.55
  sourceHi: भगवद्गीता 11.55
  devanagari: |
    मत्कर्मकृन्मत्परमो मद्भक्तः सङ्गवर्जितः।
    निर्वैरः सर्वभूतेषु यः स मामेति पाण्डव॥
  roman: |
    Mat-karma-krin mat-paramo mad-bhaktah sanga-varjitah
    Nirvairah sarva-bhuteshu yah sa mam eti Pandava
  meaningEn: >-
    Whoever works for me, holds me highest and loves me, free of attachment and with enmity towards
    none, comes to me, Arjuna.
  meaningHi: >-
    हे अर्जुन, जो मेरे लिए कर्म करता है, मुझे परम लक्ष्य मानता है, मेरा भक्त है, अनासक्त है और किसी
    से वैर नहीं रखता, वह मुझे पाता है।

- source: Bhagavad Gita 2.70
  sourceHi: भगवद्गीता 2.70
  devanagari: |
    आपूर्यमाणमचलप्रतिष्ठं
    समुद्रमापः प्रविशन्ति यद्वत्।
    तद्वत्कामा यं प्रविशन्ति सर्वे
    स शान्तिमाप्नोति न कामकामी॥
  roman: |
    Apuryamanam achala-pratishtham
    Samudram apah pravishanti yadvat
    Tadvat kama yam pravishanti sarve
    Sa shantim apnoti na kama-kami
  meaningEn: >-
    Rivers pour into the ocean, yet it stays unmoved. Peace comes to one whom desires enter in the
    same way, not to one who chases them.
  meaningHi: >-
    नदियाँ समुद्र में समाती रहती हैं, फिर भी वह अचल रहता है। जिसमें कामनाएँ इसी तरह समा जाती हैं,
    शांति उसे मिलती है, उनके पीछे दौड़ने वाले को नहीं।

- source: Hitopadesha
  sourceHi: हितोपदेश
  devanagari: |
    अयं निजः परो वेति गणना लघुचेतसाम्।
    उदारचरितानां तु वसुधैव कुटुम्बकम्॥
  roman: |
    Ayam nijah paro veti ganana laghu-chetasam
    Udara-charitanam tu vasudhaiva kutumbakam
  meaningEn: >-
    “This one is mine, that one a stranger” is how small minds reckon. To the generous of heart, the
    whole earth is one family.
  meaningHi: >-
    यह अपना है, वह पराया, ऐसा छोटे मन वाले सोचते हैं। उदार हृदय वालों के लिए तो सारी पृथ्वी ही
    परिवार है।

- source: Bhagavad Gita 6.40
  sourceHi: भगवद्गीता 6.40
  devanagari: |
    पार्थ नैवेह नामुत्र विनाशस्तस्य विद्यते।
    न हि कल्याणकृत्कश्चिद् दुर्गतिं तात गच्छति॥
  roman: |
    Partha naiveha namutra vinashas tasya vidyate
    Na hi kalyana-krit kashchid durgatim tata gachchhati
  meaningEn: >-
    A seeker is never lost, Arjuna, in this world or the next. No one who does good, dear friend,
    comes to a bad end.
  meaningHi: >-
    हे अर्जुन, साधक का नाश न इस लोक में होता है, न परलोक में। हे प्रिय, कल्याणकारी कर्म करने वाले की
    कभी दुर्गति नहीं होती।

- source: Bhagavad Gita 17.20
  sourceHi: भगवद्गीता 17.20
  devanagari: |
    दातव्यमिति यद्दानं दीयतेऽनुपकारिणे।
    देशे काले च पात्रे च तद्दानं सात्त्विकं स्मृतम्॥
  roman: |
    Datavyam iti yad danam diyatenupakarine
    Deshe kale cha patre cha tad danam sattvikam smritam
  meaningEn: >-
    A gift is pure when it is given because it is right to give, expecting no return, at the right
    place and time, to a worthy person.
  meaningHi: >-
    जो दान कर्तव्य समझकर, बदले की आशा के बिना, उचित स्थान और समय पर योग्य पात्र को दिया जाता है, वह
    सात्त्विक कहा गया है।

- source: Bhagavad Gita 4.34
  sourceHi: भगवद्गीता 4.34
  devanagari: |
    तद्विद्धि प्रणिपातेन परिप्रश्नेन सेवया।
    उपदेक्ष्यन्ति ते ज्ञानं ज्ञानिनस्तत्त्वदर्शिनः॥
  roman: |
    Tad viddhi pranipatena pariprashnena sevaya
    Upadekshyanti te gyanam gyaninas tattva-darshinah
  meaningEn: >-
    Learn the truth through reverence, sincere questioning and service. The wise who have seen it
    will teach you.
  meaningHi: >-
    उस ज्ञान को प्रणाम, सच्ची जिज्ञासा और सेवा से प्राप्त करो। तत्त्व को जानने वाले ज्ञानी तुम्हें
    उसका उपदेश देंगे।

- source: Bhagavad Gita 9.26
  sourceHi: भगवद्गीता 9.26
  devanagari: |
    पत्रं पुष्पं फलं तोयं यो मे भक्त्या प्रयच्छति।
    तदहं भक्त्युपहृतमश्नामि प्रयतात्मनः॥
  roman: |
    Patram pushpam phalam toyam yo me bhaktya prayachchhati
    Tad aham bhaktyupahritam ashnami prayatatmanah
  meaningEn: >-
    Whoever offers me a leaf, a flower, a fruit or water with devotion, I accept that loving gift of
    a pure heart.
  meaningHi: >-
    जो भक्ति से मुझे पत्ता, फूल, फल या जल अर्पित करता है, उस शुद्ध हृदय वाले की प्रेमभरी भेंट मैं
    स्वीकार करता हूँ।

- source: Shvetashvatara Upanishad 6.11
  sourceHi: श्वेताश्वतर उपनिषद् 6.11
  devanagari: |
    एको देवः सर्वभूतेषु गूढः
    सर्वव्यापी सर्वभूतान्तरात्मा।
    कर्माध्यक्षः सर्वभूताधिवासः
    साक्षी चेता केवलो निर्गुणश्च॥
  roman: |
    Eko devah sarva-bhuteshu gudhah
    Sarva-vyapi sarva-bhutantaratma
    Karmadhyakshah sarva-bhutadhivasah
    Sakshi cheta kevalo nirgunash cha
  meaningEn: >-
    The one God is hidden in all beings, pervading all, the inner Self of all. He oversees every
    action and dwells in every creature: the witness, the knower, alone and beyond all qualities.
  meaningHi: >-
    एक ही परमात्मा सब प्राणियों में छिपा है, सर्वव्यापी है और सबका अंतरात्मा है। वह कर्मों का
    अध्यक्ष, सबका निवास, साक्षी, चेतन, अद्वितीय और निर्गुण है।

- source: Bhagavad Gita 2.14
  sourceHi: भगवद्गीता 2.14
  devanagari: |
    मात्रास्पर्शास्तु कौन्तेय शीतोष्णसुखदुःखदाः।
    आगमापायिनोऽनित्यास्तांस्तितिक्षस्व भारत॥
  roman: |
    Matra-sparshas tu Kaunteya shitoshna-sukha-duhkha-dah
    Agamapayinonityas tams titikshasva Bharata
  meaningEn: >-
    The senses bring cold and heat, pleasure and pain. These come and go and do not last, Arjuna, so
    bear them patiently.
  meaningHi: >-
    इंद्रियों और विषयों के संयोग से सर्दी-गर्मी और सुख-दुख मिलते हैं। हे अर्जुन, ये आते-जाते हैं,
    टिकते नहीं, इसलिए इन्हें धैर्य से सहो।

- source: Bhagavad Gita 6.5
  sourceHi: भगवद्गीता 6.5
  devanagari: |
    उद्धरेदात्मनात्मानं नात्मानमवसादयेत्।
    आत्मैव ह्यात्मनो बन्धुरात्मैव रिपुरात्मनः॥
  roman: |
    Uddhared atmanatmanam natmanam avasadayet
    Atmaiva hyatmano bandhur atmaiva ripur atmanah
  meaningEn: >-
    Lift yourself up by your own effort, and do not let yourself sink. You alone are your own
    friend, and you alone your own enemy.
  meaningHi: >-
    अपना उद्धार स्वयं करो, अपने को गिरने मत दो। मनुष्य आप ही अपना मित्र है और आप ही अपना शत्रु।

- source: Bhagavad Gita 12.8
  sourceHi: भगवद्गीता 12.8
  devanagari: |
    मय्येव मन आधत्स्व मयि बुद्धिं निवेशय।
    निवसिष्यसि मय्येव अत ऊर्ध्वं न संशयः॥
  roman: |
    Mayyeva mana adhatsva mayi buddhim niveshaya
    Nivasishyasi mayyeva ata urdhvam na samshayah
  meaningEn: >-
    Fix your mind on me alone, and let your understanding rest in me. From then on you will live in
    me, without doubt.
  meaningHi: >-
    मुझमें ही मन लगाओ और मुझमें ही बुद्धि स्थिर करो। फिर तुम मुझमें ही निवास करोगे, इसमें संदेह
    नहीं।

- source: Bhagavad Gita 2.71
  sourceHi: भगवद्गीता 2.71
  devanagari: |
    विहाय कामान्यः सर्वान्पुमांश्चरति निःस्पृहः।
    निर्ममो निरहङ्कारः स शान्तिमधिगच्छति॥
  roman: |
    Vihaya kaman yah sarvan pumamsh charati nihsprihah
    Nirmamo nirahankarah sa shantim adhigachchhati
  meaningEn: >-
    Whoever lets go of all desires and lives without longing, free of “I” and “mine”, attains peace.
  meaningHi: >-
    जो सब कामनाएँ छोड़कर लालसा, ममता और अहंकार से रहित होकर जीता है, वही शांति पाता है।

- source: Manusmriti 2.121
  sourceHi: मनुस्मृति 2.121
  devanagari: |
    अभिवादनशीलस्य नित्यं वृद्धोपसेविनः।
    चत्वारि तस्य वर्धन्ते आयुर्विद्या यशो बलम्॥
  roman: |
    Abhivadana-shilasya nityam vriddhopasevinah
    Chatvari tasya vardhante ayur vidya yasho balam
  meaningEn: >-
    For one who greets others with respect and always serves the elders, four things grow: life,
    learning, honour and strength.
  meaningHi: >-
    जो आदर से प्रणाम करता है और सदा बड़ों की सेवा करता है, उसकी आयु, विद्या, यश और बल, ये चारों
    बढ़ते हैं।

- source: Bhagavad Gita 7.7
  sourceHi: भगवद्गीता 7.7
  devanagari: |
    मत्तः परतरं नान्यत्किञ्चिदस्ति धनञ्जय।
    मयि सर्वमिदं प्रोतं सूत्रे मणिगणा इव॥
  roman: |
    Mattah parataram nanyat kinchid asti Dhananjaya
    Mayi sarvam idam protam sutre mani-gana iva
  meaningEn: >-
    There is nothing higher than me, Arjuna. All this is strung on me like gems on a thread.
  meaningHi: >-
    हे अर्जुन, मुझसे बढ़कर और कुछ नहीं है। यह सारा जगत मुझमें वैसे ही पिरोया हुआ है जैसे धागे में
    मणियाँ।

- source: Bhagavad Gita 18.20
  sourceHi: भगवद्गीता 18.20
  devanagari: |
    सर्वभूतेषु येनैकं भावमव्ययमीक्षते।
    अविभक्तं विभक्तेषु तज्ज्ञानं विद्धि सात्त्विकम्॥
  roman: |
    Sarva-bhuteshu yenaikam bhavam avyayam ikshate
    Avibhaktam vibhakteshu taj gyanam viddhi sattvikam
  meaningEn: >-
    Pure knowledge sees one imperishable reality in all beings, undivided among the many.
  meaningHi: >-
    जिस ज्ञान से अलग-अलग दिखने वाले सब प्राणियों में एक ही अविनाशी, अखंड तत्त्व दिखाई देता है, उसे
    सात्त्विक जानो।

- source: Bhagavad Gita 4.37
  sourceHi: भगवद्गीता 4.37
  devanagari: |
    यथैधांसि समिद्धोऽग्निर्भस्मसात्कुरुतेऽर्जुन।
    ज्ञानाग्निः सर्वकर्माणि भस्मसात्कुरुते तथा॥
  roman: |
    Yathaidhamsi samiddhognir bhasmasat kuruterjuna
    Gyanagnih sarva-karmani bhasmasat kurute tatha
  meaningEn: >-
    As a blazing fire turns wood to ashes, Arjuna, so the fire of knowledge turns all karma to
    ashes.
  meaningHi: >-
    हे अर्जुन, जैसे प्रज्वलित अग्नि ईंधन को भस्म कर देती है, वैसे ही ज्ञान की अग्नि सब कर्मों को
    भस्म कर देती है।

- source: Isha Upanishad 6
  sourceHi: ईशावास्य उपनिषद् 6
  devanagari: |
    यस्तु सर्वाणि भूतान्यात्मन्येवानुपश्यति।
    सर्वभूतेषु चात्मानं ततो न विजुगुप्सते॥
  roman: |
    Yas tu sarvani bhutanyatmanyevanupashyati
    Sarva-bhuteshu chatmanam tato na vijugupsate
  meaningEn: >-
    Whoever sees all beings in the Self, and the Self in all beings, turns away from no one.
  meaningHi: >-
    जो सब प्राणियों को आत्मा में और आत्मा को सब प्राणियों में देखता है, वह किसी से घृणा नहीं करता।

- source: Bhagavad Gita 9.27
  sourceHi: भगवद्गीता 9.27
  devanagari: |
    यत्करोषि यदश्नासि यज्जुहोषि ददासि यत्।
    यत्तपस्यसि कौन्तेय तत्कुरुष्व मदर्पणम्॥
  roman: |
    Yat karoshi yad ashnasi yaj juhoshi dadasi yat
    Yat tapasyasi Kaunteya tat kurushva mad-arpanam
  meaningEn: >-
    Whatever you do, eat, offer or give, and whatever discipline you keep, Arjuna, make it an
    offering to me.
  meaningHi: >-
    हे अर्जुन, तुम जो करते हो, जो खाते हो, जो हवन, दान या तप करते हो, वह सब मुझे अर्पित कर दो।

- source: Bhagavad Gita 2.20
  sourceHi: भगवद्गीता 2.20
  devanagari: |
    न जायते म्रियते वा कदाचिन्
    नायं भूत्वा भविता वा न भूयः।
    अजो नित्यः शाश्वतोऽयं पुराणो
    न हन्यते हन्यमाने शरीरे॥
  roman: |
    Na jayate mriyate va kadachin
    Nayam bhutva bhavita va na bhuyah
    Ajo nityah shashvatoyam purano
    Na hanyate hanyamane sharire
  meaningEn: >-
    The Self is never born and never dies, nor does it ever cease to be. Unborn, eternal and
    ancient, it is not slain when the body is slain.
  meaningHi: >-
    आत्मा न कभी जन्म लेता है, न मरता है, न उसका अस्तित्व कभी मिटता है। वह अजन्मा, नित्य और पुरातन
    है; शरीर के मारे जाने पर भी नहीं मारा जाता।

- source: Bhagavad Gita 6.6
  sourceHi: भगवद्गीता 6.6
  devanagari: |
    बन्धुरात्मात्मनस्तस्य येनात्मैवात्मना जितः।
    अनात्मनस्तु शत्रुत्वे वर्तेतात्मैव शत्रुवत्॥
  roman: |
    Bandhur atmatmanas tasya yenatmaivatmana jitah
    Anatmanas tu shatrutve vartetatmaiva shatruvat
  meaningEn: >-
    To one who has mastered it, the self is a friend. To one who has not, that same self acts as an
    enemy.
  meaningHi: >-
    जिसने अपने आप को जीत लिया, वह स्वयं अपना मित्र है। जिसने नहीं जीता, वह स्वयं अपने साथ शत्रु जैसा
    व्यवहार करता है।

- source: Bhagavad Gita 12.13
  sourceHi: भगवद्गीता 12.13
  devanagari: |
    अद्वेष्टा सर्वभूतानां मैत्रः करुण एव च।
    निर्ममो निरहङ्कारः समदुःखसुखः क्षमी॥
  roman: |
    Adveshta sarva-bhutanam maitrah karuna eva cha
    Nirmamo nirahankarah sama-duhkha-sukhah kshami
  meaningEn: >-
    The true devotee hates no being, and is friendly and compassionate, free of possessiveness and
    pride, the same in joy and sorrow, and forgiving.
  meaningHi: >-
    सच्चा भक्त किसी प्राणी से द्वेष नहीं करता। वह सबका मित्र, दयालु, ममता और अहंकार से रहित, सुख-दुख
    में समान और क्षमाशील होता है।

- source: Mundaka Upanishad 2.2.4
  sourceHi: मुण्डक उपनिषद् 2.2.4
  devanagari: |
    प्रणवो धनुः शरो ह्यात्मा ब्रह्म तल्लक्ष्यमुच्यते।
    अप्रमत्तेन वेद्धव्यं शरवत्तन्मयो भवेत्॥
  roman: |
    Pranavo dhanuh sharo hyatma Brahma tal lakshyam uchyate
    Apramattena veddhavyam sharavat tanmayo bhavet
  meaningEn: >-
    Om is the bow, the self is the arrow and Brahman is the target. Strike it with full attention
    and, like the arrow, become one with it.
  meaningHi: >-
    ओंकार धनुष है, आत्मा बाण है और ब्रह्म लक्ष्य है। सावधान होकर उसे बेधो और बाण की तरह उसी में
    तन्मय हो जाओ।

- source: Bhagavad Gita 3.8
  sourceHi: भगवद्गीता 3.8
  devanagari: |
    नियतं कुरु कर्म त्वं कर्म ज्यायो ह्यकर्मणः।
    शरीरयात्रापि च ते न प्रसिद्ध्येदकर्मणः॥
  roman: |
    Niyatam kuru karma tvam karma jyayo hyakarmanah
    Sharira-yatrapi cha te na prasiddhyed akarmanah
  meaningEn: >-
    Do the work that is yours to do, for action is better than inaction. Without action you could
    not even sustain your body.
  meaningHi: >-
    अपना नियत कर्म करो, क्योंकि कर्म न करने से कर्म करना श्रेष्ठ है। कर्म के बिना तो शरीर का निर्वाह
    भी नहीं हो सकता।

- source: Bhagavad Gita 7.8
  sourceHi: भगवद्गीता 7.8
  devanagari: |
    रसोऽहमप्सु कौन्तेय प्रभास्मि शशिसूर्ययोः।
    प्रणवः सर्ववेदेषु शब्दः खे पौरुषं नृषु॥
  roman: |
    Rasoham apsu Kaunteya prabhasmi shashi-suryayoh
    Pranavah sarva-Vedeshu shabdah khe paurusham nrishu
  meaningEn: >-
    I am the taste in water, Arjuna, and the light of the moon and sun. I am Om in all the Vedas,
    sound in space and strength in humankind.
  meaningHi: >-
    हे अर्जुन, मैं जल में रस और चंद्रमा तथा सूर्य में प्रकाश हूँ। मैं सब वेदों में ओंकार, आकाश में
    शब्द और मनुष्यों में पुरुषार्थ हूँ।

- source: Bhagavad Gita 18.26
  sourceHi: भगवद्गीता 18.26
  devanagari: |
    मुक्तसङ्गोऽनहंवादी धृत्युत्साहसमन्वितः।
    सिद्ध्यसिद्ध्योर्निर्विकारः कर्ता सात्त्विक उच्यते॥
  roman: |
    Mukta-sangonaham-vadi dhrityutsaha-samanvitah
    Siddhyasiddhyor nirvikarah karta sattvika uchyate
  meaningEn: >-
    One who works without attachment or boasting, full of resolve and enthusiasm, unmoved by success
    or failure, is called pure in action.
  meaningHi: >-
    जो आसक्ति और अहंकार से रहित है, धैर्य और उत्साह से भरा है तथा सफलता-असफलता में अविचल है, वह
    सात्त्विक कर्ता कहलाता है।

- source: Bhagavad Gita 4.38
  sourceHi: भगवद्गीता 4.38
  devanagari: |
    न हि ज्ञानेन सदृशं पवित्रमिह विद्यते।
    तत्स्वयं योगसंसिद्धः कालेनात्मनि विन्दति॥
  roman: |
    Na hi gyanena sadrisham pavitram iha vidyate
    Tat svayam yoga-samsiddhah kalenatmani vindati
  meaningEn: >-
    Nothing in this world purifies like knowledge. One who is perfected in yoga finds it within, in
    time.
  meaningHi: >-
    इस संसार में ज्ञान के समान पवित्र करने वाला कुछ नहीं है। योग में सिद्ध मनुष्य समय आने पर उसे
    अपने भीतर ही पा लेता है।

- source: Bhaja Govindam
  sourceHi: भज गोविन्दम्
  devanagari: |
    सत्सङ्गत्वे निस्सङ्गत्वं
    निस्सङ्गत्वे निर्मोहत्वम्।
    निर्मोहत्वे निश्चलतत्त्वं
    निश्चलतत्त्वे जीवन्मुक्तिः॥
  roman: |
    Satsangatve nissangatvam
    Nissangatve nirmohatvam
    Nirmohatve nishchala-tattvam
    Nishchala-tattve jivan-muktih
  meaningEn: >-
    Good company brings detachment, and detachment ends delusion. Then the changeless truth is
    known, and with it comes freedom in this very life.
  meaningHi: >-
    सत्संग से अनासक्ति आती है और अनासक्ति से मोह मिटता है। मोह मिटने पर अचल तत्त्व का बोध होता है और
    उसी से जीते-जी मुक्ति मिलती है।

- source: Bhagavad Gita 9.29
  sourceHi: भगवद्गीता 9.29
  devanagari: |
    समोऽहं सर्वभूतेषु न मे द्वेष्योऽस्ति न प्रियः।
    ये भजन्ति तु मां भक्त्या मयि ते तेषु चाप्यहम्॥
  roman: |
    Samoham sarva-bhuteshu na me dveshyosti na priyah
    Ye bhajanti tu mam bhaktya mayi te teshu chapyaham
  meaningEn: >-
    I am the same to all beings; I hate none and favour none. But those who worship me with devotion
    are in me, and I am in them.
  meaningHi: >-
    मैं सब प्राणियों में समान हूँ; न कोई मुझे अप्रिय है, न प्रिय। पर जो मुझे भक्ति से भजते हैं, वे
    मुझमें हैं और मैं उनमें हूँ।

- source: Bhagavad Gita 2.22
  sourceHi: भगवद्गीता 2.22
  devanagari: |
    वासांसि जीर्णानि यथा विहाय
    नवानि गृह्णाति नरोऽपराणि।
    तथा शरीराणि विहाय जीर्णा-
    न्यन्यानि संयाति नवानि देही॥
  roman: |
    Vasamsi jirnani yatha vihaya
    Navani grihnati naroparani
    Tatha sharirani vihaya jirna-
    Nyanyani samyati navani dehi
  meaningEn: >-
    As a person sheds worn-out clothes and puts on new ones, so the soul leaves worn-out bodies and
    enters new ones.
  meaningHi: >-
    जैसे मनुष्य पुराने वस्त्र छोड़कर नए पहन लेता है, वैसे ही आत्मा पुराने शरीर छोड़कर नए शरीर धारण
    करता है।

- source: Bhagavad Gita 6.7
  sourceHi: भगवद्गीता 6.7
  devanagari: |
    जितात्मनः प्रशान्तस्य परमात्मा समाहितः।
    शीतोष्णसुखदुःखेषु तथा मानापमानयोः॥
  roman: |
    Jitatmanah prashantasya Paramatma samahitah
    Shitoshna-sukha-duhkheshu tatha manapamanayoh
  meaningEn: >-
    In one who is self-mastered and calm, the supreme Self abides steadily through cold and heat,
    joy and sorrow, honour and dishonour.
  meaningHi: >-
    जिसने अपने को जीत लिया है और जो सर्दी-गर्मी, सुख-दुख तथा मान-अपमान में शांत रहता है, उसे
    परमात्मा सदा प्राप्त हैं।

- source: Bhagavad Gita 12.14
  sourceHi: भगवद्गीता 12.14
  devanagari: |
    सन्तुष्टः सततं योगी यतात्मा दृढनिश्चयः।
    मय्यर्पितमनोबुद्धिर्यो मद्भक्तः स मे प्रियः॥
  roman: |
    Santushtah satatam yogi yatatma dridha-nishchayah
    Mayyarpita-mano-buddhir yo mad-bhaktah sa me priyah
  meaningEn: >-
    Ever content, steady in yoga, self-controlled and firm in resolve, with mind and understanding
    given to me: such a devotee is dear to me.
  meaningHi: >-
    जो योगी सदा संतुष्ट, संयमी और दृढ़ निश्चय वाला है और जिसने मन-बुद्धि मुझे अर्पित कर दिए हैं, वह
    भक्त मुझे प्रिय है।

- source: Katha Upanishad 1.3.3
  sourceHi: कठ उपनिषद् 1.3.3
  devanagari: |
    आत्मानं रथिनं विद्धि शरीरं रथमेव तु।
    बुद्धिं तु सारथिं विद्धि मनः प्रग्रहमेव च॥
  roman: |
    Atmanam rathinam viddhi shariram ratham eva tu
    Buddhim tu sarathim viddhi manah pragraham eva cha
  meaningEn: >-
    Know the Self as the rider and the body as the chariot. Know the intellect as the charioteer and
    the mind as the reins.
  meaningHi: >-
    आत्मा को रथ का स्वामी और शरीर को रथ जानो। बुद्धि को सारथि और मन को लगाम समझो।

- source: Bhagavad Gita 3.19
  sourceHi: भगवद्गीता 3.19
  devanagari: |
    तस्मादसक्तः सततं कार्यं कर्म समाचर।
    असक्तो ह्याचरन्कर्म परमाप्नोति पूरुषः॥
  roman: |
    Tasmad asaktah satatam karyam karma samachara
    Asakto hyacharan karma param apnoti purushah
  meaningEn: >-
    Always do what must be done, without attachment. By working without attachment, a person reaches
    the Supreme.
  meaningHi: >-
    आसक्ति छोड़कर सदा अपना कर्तव्य करते रहो। अनासक्त होकर कर्म करने वाला मनुष्य परमात्मा को पा लेता
    है।

- source: Bhagavad Gita 7.9
  sourceHi: भगवद्गीता 7.9
  devanagari: |
    पुण्यो गन्धः पृथिव्यां च तेजश्चास्मि विभावसौ।
    जीवनं सर्वभूतेषु तपश्चास्मि तपस्विषु॥
  roman: |
    Punyo gandhah prithivyam cha tejash chasmi vibhavasau
    Jivanam sarva-bhuteshu tapash chasmi tapasvishu
  meaningEn: >-
    I am the pure fragrance of the earth and the brilliance of fire. I am the life in all beings and
    the austerity of ascetics.
  meaningHi: >-
    मैं पृथ्वी में पवित्र गंध और अग्नि में तेज हूँ। मैं सब प्राणियों में जीवन और तपस्वियों में तप
    हूँ।

- source: Bhagavad Gita 18.46
  sourceHi: भगवद्गीता 18.46
  devanagari: |
    यतः प्रवृत्तिर्भूतानां येन सर्वमिदं ततम्।
    स्वकर्मणा तमभ्यर्च्य सिद्धिं विन्दति मानवः॥
  roman: |
    Yatah pravrittir bhutanam yena sarvam idam tatam
    Sva-karmana tam abhyarchya siddhim vindati manavah
  meaningEn: >-
    All beings arise from the Lord, and he pervades all this. By worshipping him through one's own
    work, a person finds perfection.
  meaningHi: >-
    जिससे सब प्राणी उत्पन्न हुए हैं और जिससे यह जगत व्याप्त है, उसे अपने कर्म से पूजकर मनुष्य सिद्धि
    पाता है।

- source: Hitopadesha
  sourceHi: हितोपदेश
  devanagari: |
    विद्या ददाति विनयं विनयाद्याति पात्रताम्।
    पात्रत्वाद्धनमाप्नोति धनाद्धर्मं ततः सुखम्॥
  roman: |
    Vidya dadati vinayam vinayad yati patratam
    Patratvad dhanam apnoti dhanad dharmam tatah sukham
  meaningEn: >-
    Learning gives humility, and humility makes one worthy. Worthiness brings wealth, wealth enables
    dharma, and from dharma comes happiness.
  meaningHi: >-
    विद्या विनय देती है और विनय से योग्यता आती है। योग्यता से धन, धन से धर्म और धर्म से सुख मिलता
    है।

- source: Bhagavad Gita 4.39
  sourceHi: भगवद्गीता 4.39
  devanagari: |
    श्रद्धावाँल्लभते ज्ञानं तत्परः संयतेन्द्रियः।
    ज्ञानं लब्ध्वा परां शान्तिमचिरेणाधिगच्छति॥
  roman: |
    Shraddhavan labhate gyanam tat-parah samyatendriyah
    Gyanam labdhva param shantim achirenadhigachchhati
  meaningEn: >-
    One who has faith, dedication and mastery of the senses gains knowledge. With that knowledge,
    supreme peace soon follows.
  meaningHi: >-
    श्रद्धावान, लगनशील और संयमी मनुष्य ज्ञान पाता है। ज्ञान पाकर वह शीघ्र ही परम शांति को प्राप्त
    होता है।

- source: Bhagavad Gita 9.31
  sourceHi: भगवद्गीता 9.31
  devanagari: |
    क्षिप्रं भवति धर्मात्मा शश्वच्छान्तिं निगच्छति।
    कौन्तेय प्रतिजानीहि न मे भक्तः प्रणश्यति॥
  roman: |
    Kshipram bhavati dharmatma shashvach-chhantim nigachchhati
    Kaunteya pratijanihi na me bhaktah pranashyati
  meaningEn: >-
    One who turns to me soon becomes righteous and finds lasting peace. Know it for certain, Arjuna:
    my devotee is never lost.
  meaningHi: >-
    मुझे भजने वाला शीघ्र ही धर्मात्मा हो जाता है और स्थायी शांति पाता है। हे अर्जुन, निश्चय जानो कि
    मेरे भक्त का कभी नाश नहीं होता।

- source: Bhagavad Gita 2.23
  sourceHi: भगवद्गीता 2.23
  devanagari: |
    नैनं छिन्दन्ति शस्त्राणि नैनं दहति पावकः।
    न चैनं क्लेदयन्त्यापो न शोषयति मारुतः॥
  roman: |
    Nainam chhindanti shastrani nainam dahati pavakah
    Na chainam kledayantyapo na shoshayati marutah
  meaningEn: >-
    Weapons cannot cut the Self, nor can fire burn it. Water cannot wet it, nor can the wind dry it.
  meaningHi: >-
    आत्मा को न शस्त्र काट सकते हैं, न आग जला सकती है। उसे न जल भिगो सकता है, न वायु सुखा सकती है।

- source: Bhagavad Gita 6.17
  sourceHi: भगवद्गीता 6.17
  devanagari: |
    युक्ताहारविहारस्य युक्तचेष्टस्य कर्मसु।
    युक्तस्वप्नावबोधस्य योगो भवति दुःखहा॥
  roman: |
    Yuktahara-viharasya yukta-cheshtasya karmasu
    Yukta-svapnavabodhasya yogo bhavati duhkha-ha
  meaningEn: >-
    For one who is balanced in food and recreation, in work, and in sleep and waking, yoga puts an
    end to sorrow.
  meaningHi: >-
    जिसका आहार-विहार, कर्म और सोना-जागना संतुलित है, उसके लिए योग दुखों का नाश करने वाला होता है।

- source: Isha Upanishad 15
  sourceHi: ईशावास्य उपनिषद् 15
  devanagari: |
    हिरण्मयेन पात्रेण सत्यस्यापिहितं मुखम्।
    तत्त्वं पूषन्नपावृणु सत्यधर्माय दृष्टये॥
  roman: |
    Hiranmayena patrena satyasyapihitam mukham
    Tat tvam Pushann apavrinu satya-dharmaya drishtaye
  meaningEn: >-
    The face of truth is covered by a golden vessel. Uncover it, O nourishing Sun, that I who am
    devoted to truth may see it.
  meaningHi: >-
    सत्य का मुख सुनहरे पात्र से ढका है। हे सबका पोषण करने वाले सूर्य, उसे हटा दीजिए ताकि मैं सत्य का
    साधक उसका दर्शन कर सकूँ।

- source: Bhagavad Gita 12.15
  sourceHi: भगवद्गीता 12.15
  devanagari: |
    यस्मान्नोद्विजते लोको लोकान्नोद्विजते च यः।
    हर्षामर्षभयोद्वेगैर्मुक्तो यः स च मे प्रियः॥
  roman: |
    Yasman nodvijate loko lokan nodvijate cha yah
    Harshamarsha-bhayodvegair mukto yah sa cha me priyah
  meaningEn: >-
    One who troubles no one and is troubled by no one, who is free from elation, resentment, fear
    and anxiety, is dear to me.
  meaningHi: >-
    जिससे कोई उद्विग्न नहीं होता, जो किसी से उद्विग्न नहीं होता और जो हर्ष, ईर्ष्या, भय तथा उद्वेग
    से मुक्त है, वह मुझे प्रिय है।

- source: Bhagavad Gita 3.21
  sourceHi: भगवद्गीता 3.21
  devanagari: |
    यद्यदाचरति श्रेष्ठस्तत्तदेवेतरो जनः।
    स यत्प्रमाणं कुरुते लोकस्तदनुवर्तते॥
  roman: |
    Yad yad acharati shreshthas tat tad evetaro janah
    Sa yat pramanam kurute lokas tad anuvartate
  meaningEn: >-
    Whatever a great person does, others do too. The world follows the standard that such a person
    sets.
  meaningHi: >-
    श्रेष्ठ व्यक्ति जैसा आचरण करता है, दूसरे लोग भी वैसा ही करते हैं। वह जो आदर्श रखता है, संसार उसी
    पर चलता है।

- source: Bhagavad Gita 7.14
  sourceHi: भगवद्गीता 7.14
  devanagari: |
    दैवी ह्येषा गुणमयी मम माया दुरत्यया।
    मामेव ये प्रपद्यन्ते मायामेतां तरन्ति ते॥
  roman: |
    Daivi hyesha guna-mayi mama maya duratyaya
    Mam eva ye prapadyante mayam etam taranti te
  meaningEn: >-
    This divine maya of mine, woven of nature's three qualities, is hard to cross. Yet those who
    take refuge in me alone pass beyond it.
  meaningHi: >-
    मेरी इस त्रिगुणमयी दैवी माया को पार करना कठिन है। पर जो केवल मेरी शरण लेते हैं, वे इसे पार कर
    जाते हैं।

- source: Bhagavad Gita 18.62
  sourceHi: भगवद्गीता 18.62
  devanagari: |
    तमेव शरणं गच्छ सर्वभावेन भारत।
    तत्प्रसादात्परां शान्तिं स्थानं प्राप्स्यसि शाश्वतम्॥
  roman: |
    Tam eva sharanam gachchha sarva-bhavena Bharata
    Tat-prasadat param shantim sthanam prapsyasi shashvatam
  meaningEn: >-
    Take refuge in the Lord alone with your whole being, Arjuna. By his grace you will find supreme
    peace and the eternal home.
  meaningHi: >-
    हे अर्जुन, पूरे भाव से उसी परमेश्वर की शरण में जाओ। उसकी कृपा से तुम परम शांति और शाश्वत धाम
    पाओगे।

- source: Amritabindu Upanishad 2
  sourceHi: अमृतबिन्दु उपनिषद् 2
  devanagari: |
    मन एव मनुष्याणां कारणं बन्धमोक्षयोः।
    बन्धाय विषयासक्तं मुक्त्यै निर्विषयं स्मृतम्॥
  roman: |
    Mana eva manushyanam karanam bandha-mokshayoh
    Bandhaya vishayasaktam muktyai nirvishayam smritam
  meaningEn: >-
    The mind alone is the cause of our bondage and our freedom. Clinging to objects, it binds; free
    of them, it liberates.
  meaningHi: >-
    मन ही मनुष्य के बंधन और मोक्ष का कारण है। विषयों में आसक्त मन बाँधता है और विषयों से रहित मन
    मुक्त करता है।

- source: Bhagavad Gita 5.7
  sourceHi: भगवद्गीता 5.7
  devanagari: |
    योगयुक्तो विशुद्धात्मा विजितात्मा जितेन्द्रियः।
    सर्वभूतात्मभूतात्मा कुर्वन्नपि न लिप्यते॥
  roman: |
    Yoga-yukto vishuddhatma vijitatma jitendriyah
    Sarva-bhutatma-bhutatma kurvann api na lipyate
  meaningEn: >-
    Devoted to yoga, pure in heart, master of mind and senses, and at one with the Self of all
    beings, a person acts and remains unstained.
  meaningHi: >-
    जो योगयुक्त और शुद्ध हृदय है, मन और इंद्रियों को जीत चुका है और सब प्राणियों के आत्मा को अपना
    आत्मा जानता है, वह कर्म करके भी लिप्त नहीं होता।

- source: Bhagavad Gita 10.8
  sourceHi: भगवद्गीता 10.8
  devanagari: |
    अहं सर्वस्य प्रभवो मत्तः सर्वं प्रवर्तते।
    इति मत्वा भजन्ते मां बुधा भावसमन्विताः॥
  roman: |
    Aham sarvasya prabhavo mattah sarvam pravartate
    Iti matva bhajante mam budha bhava-samanvitah
  meaningEn: >-
    I am the source of all, and from me everything proceeds. Knowing this, the wise worship me with
    loving hearts.
  meaningHi: >-
    मैं सबका उद्गम हूँ और मुझसे ही सब कुछ चलता है। ऐसा जानकर बुद्धिमान लोग प्रेमभाव से मुझे भजते
    हैं।

- source: Bhagavad Gita 2.40
  sourceHi: भगवद्गीता 2.40
  devanagari: |
    नेहाभिक्रमनाशोऽस्ति प्रत्यवायो न विद्यते।
    स्वल्पमप्यस्य धर्मस्य त्रायते महतो भयात्॥
  roman: |
    Nehabhikrama-nashosti pratyavayo na vidyate
    Svalpam apyasya dharmasya trayate mahato bhayat
  meaningEn: >-
    On this path no effort is lost and no harm follows. Even a little of this dharma saves one from
    great fear.
  meaningHi: >-
    इस मार्ग पर न कोई प्रयास व्यर्थ जाता है, न उलटा फल मिलता है। इस धर्म का थोड़ा-सा आचरण भी बड़े भय
    से बचा लेता है।

- source: Chanakya Niti
  sourceHi: चाणक्य नीति
  devanagari: |
    प्रियवाक्यप्रदानेन सर्वे तुष्यन्ति जन्तवः।
    तस्मात्तदेव वक्तव्यं वचने का दरिद्रता॥
  roman: |
    Priya-vakya-pradanena sarve tushyanti jantavah
    Tasmat tad eva vaktavyam vachane ka daridrata
  meaningEn: >-
    Kind words gladden every living being, so speak only those. Why be poor in words?
  meaningHi: >-
    मधुर वचन से सभी प्राणी प्रसन्न होते हैं, इसलिए वैसा ही बोलना चाहिए। बोलने में कंजूसी कैसी?

- source: Bhagavad Gita 6.19
  sourceHi: भगवद्गीता 6.19
  devanagari: |
    यथा दीपो निवातस्थो नेङ्गते सोपमा स्मृता।
    योगिनो यतचित्तस्य युञ्जतो योगमात्मनः॥
  roman: |
    Yatha dipo nivata-stho nengate sopama smrita
    Yogino yata-chittasya yunjato yogam atmanah
  meaningEn: >-
    A lamp does not flicker where no wind blows. So it is with the disciplined mind of a yogi who
    meditates on the Self.
  meaningHi: >-
    जैसे वायुरहित स्थान में दीपक की लौ नहीं काँपती, वैसे ही आत्मा के ध्यान में लगे योगी का संयत
    चित्त स्थिर रहता है।

- source: Bhagavad Gita 14.26
  sourceHi: भगवद्गीता 14.26
  devanagari: |
    मां च योऽव्यभिचारेण भक्तियोगेन सेवते।
    स गुणान्समतीत्यैतान्ब्रह्मभूयाय कल्पते॥
  roman: |
    Mam cha yovyabhicharena bhakti-yogena sevate
    Sa gunan samatityaitan Brahma-bhuyaya kalpate
  meaningEn: >-
    Whoever serves me with unswerving devotion rises above the three qualities of nature and is
    ready to become one with Brahman.
  meaningHi: >-
    जो अटल भक्तियोग से मेरी सेवा करता है, वह तीनों गुणों को पार करके ब्रह्म को पाने योग्य हो जाता
    है।

- source: Bhagavad Gita 3.25
  sourceHi: भगवद्गीता 3.25
  devanagari: |
    सक्ताः कर्मण्यविद्वांसो यथा कुर्वन्ति भारत।
    कुर्याद्विद्वांस्तथासक्तश्चिकीर्षुर्लोकसङ्ग्रहम्॥
  roman: |
    Saktah karmanyavidvamso yatha kurvanti Bharata
    Kuryad vidvams tathasaktash chikirshur loka-sangraham
  meaningEn: >-
    As the unwise work out of attachment, Arjuna, so should the wise work without attachment, for
    the good of the world.
  meaningHi: >-
    हे अर्जुन, अज्ञानी जैसे आसक्त होकर कर्म करते हैं, वैसे ही ज्ञानी को अनासक्त रहकर संसार के हित के
    लिए कर्म करना चाहिए।

- source: Bhagavad Gita 7.21
  sourceHi: भगवद्गीता 7.21
  devanagari: |
    यो यो यां यां तनुं भक्तः श्रद्धयार्चितुमिच्छति।
    तस्य तस्याचलां श्रद्धां तामेव विदधाम्यहम्॥
  roman: |
    Yo yo yam yam tanum bhaktah shraddhayarchitum ichchhati
    Tasya tasyachalam shraddham tam eva vidadhamyaham
  meaningEn: >-
    Whatever form a devotee wishes to worship with faith, I make that very faith unwavering.
  meaningHi: >-
    जो भक्त जिस स्वरूप को श्रद्धा से पूजना चाहता है, मैं उसकी उसी श्रद्धा को अटल कर देता हूँ।

- source: Mundaka Upanishad 3.2.8
  sourceHi: मुण्डक उपनिषद् 3.2.8
  devanagari: |
    यथा नद्यः स्यन्दमानाः समुद्रे-
    ऽस्तं गच्छन्ति नामरूपे विहाय।
    तथा विद्वान्नामरूपाद्विमुक्तः
    परात्परं पुरुषमुपैति दिव्यम्॥
  roman: |
    Yatha nadyah syandamanah samudre-
    Stam gachchhanti nama-rupe vihaya
    Tatha vidvan nama-rupad vimuktah
    Parat param purusham upaiti divyam
  meaningEn: >-
    As flowing rivers lose their name and form in the sea, so the wise, freed from name and form,
    reach the divine Being, higher than the highest.
  meaningHi: >-
    जैसे बहती नदियाँ नाम और रूप छोड़कर समुद्र में लीन हो जाती हैं, वैसे ही ज्ञानी नाम-रूप से मुक्त
    होकर परात्पर दिव्य पुरुष को पा लेता है।

- source: Bhagavad Gita 18.65
  sourceHi: भगवद्गीता 18.65
  devanagari: |
    मन्मना भव मद्भक्तो मद्याजी मां नमस्कुरु।
    मामेवैष्यसि सत्यं ते प्रतिजाने प्रियोऽसि मे॥
  roman: |
    Man-mana bhava mad-bhakto mad-yaji mam namaskuru
    Mam evaishyasi satyam te pratijane priyosi me
  meaningEn: >-
    Think of me, love me, worship me and bow to me, and you will come to me. This I truly promise,
    for you are dear to me.
  meaningHi: >-
    मुझमें मन लगाओ, मेरे भक्त बनो, मेरी पूजा करो और मुझे प्रणाम करो। तुम मुझे ही पाओगे, यह मेरी सत्य
    प्रतिज्ञा है, क्योंकि तुम मुझे प्रिय हो।

- source: Bhagavad Gita 5.10
  sourceHi: भगवद्गीता 5.10
  devanagari: |
    ब्रह्मण्याधाय कर्माणि सङ्गं त्यक्त्वा करोति यः।
    लिप्यते न स पापेन पद्मपत्रमिवाम्भसा॥
  roman: |
    Brahmanyadhaya karmani sangam tyaktva karoti yah
    Lipyate na sa papena padma-patram ivambhasa
  meaningEn: >-
    One who offers every action to the Divine and works without attachment is untouched by sin, as a
    lotus leaf is by water.
  meaningHi: >-
    जो अपने कर्म परमात्मा को सौंपकर आसक्ति के बिना करता है, वह पाप से वैसे ही अछूता रहता है जैसे कमल
    का पत्ता जल से।

- source: Bhagavad Gita 10.9
  sourceHi: भगवद्गीता 10.9
  devanagari: |
    मच्चित्ता मद्गतप्राणा बोधयन्तः परस्परम्।
    कथयन्तश्च मां नित्यं तुष्यन्ति च रमन्ति च॥
  roman: |
    Mach-chitta mad-gata-prana bodhayantah parasparam
    Kathayantash cha mam nityam tushyanti cha ramanti cha
  meaningEn: >-
    With their thoughts and lives given to me, my devotees enlighten one another and always speak of
    me. In this they find contentment and joy.
  meaningHi: >-
    मुझमें मन और प्राण लगाए हुए भक्त एक-दूसरे को मेरा बोध कराते हैं और सदा मेरी चर्चा करते हैं। इसी
    में वे संतोष और आनंद पाते हैं।

- source: Bhagavad Gita 2.48
  sourceHi: भगवद्गीता 2.48
  devanagari: |
    योगस्थः कुरु कर्माणि सङ्गं त्यक्त्वा धनञ्जय।
    सिद्ध्यसिद्ध्योः समो भूत्वा समत्वं योग उच्यते॥
  roman: |
    Yoga-sthah kuru karmani sangam tyaktva Dhananjaya
    Siddhyasiddhyoh samo bhutva samatvam yoga uchyate
  meaningEn: >-
    Steady in yoga, Arjuna, do your work without attachment, the same in success and failure. This
    evenness of mind is called yoga.
  meaningHi: >-
    हे अर्जुन, आसक्ति छोड़कर, सफलता और असफलता में समान रहते हुए, योग में स्थित होकर कर्म करो। यह
    समता ही योग कहलाती है।

- source: Rigveda 10.191.4
  sourceHi: ऋग्वेद 10.191.4
  devanagari: |
    समानी व आकूतिः समाना हृदयानि वः।
    समानमस्तु वो मनो यथा वः सुसहासति॥
  roman: |
    Samani va akutih samana hridayani vah
    Samanam astu vo mano yatha vah susahasati
  meaningEn: >-
    May your purpose be one, your hearts one and your minds one, so that you may live well together.
  meaningHi: >-
    तुम्हारे संकल्प एक हों, हृदय एक हों और मन एक हों, जिससे तुम सब मिल-जुलकर सुख से रहो।

- source: Bhagavad Gita 6.25
  sourceHi: भगवद्गीता 6.25
  devanagari: |
    शनैः शनैरुपरमेद् बुद्ध्या धृतिगृहीतया।
    आत्मसंस्थं मनः कृत्वा न किञ्चिदपि चिन्तयेत्॥
  roman: |
    Shanaih shanair uparamed buddhya dhriti-grihitaya
    Atma-samstham manah kritva na kinchid api chintayet
  meaningEn: >-
    Little by little, with patient resolve, grow still. Rest the mind in the Self and think of
    nothing else.
  meaningHi: >-
    धैर्ययुक्त बुद्धि से धीरे-धीरे शांत होते जाओ। मन को आत्मा में स्थिर करके और कुछ भी मत सोचो।

- source: Bhagavad Gita 15.6
  sourceHi: भगवद्गीता 15.6
  devanagari: |
    न तद्भासयते सूर्यो न शशाङ्को न पावकः।
    यद्गत्वा न निवर्तन्ते तद्धाम परमं मम॥
  roman: |
    Na tad bhasayate suryo na shashanko na pavakah
    Yad gatva na nivartante tad dhama paramam mama
  meaningEn: >-
    Neither sun nor moon nor fire lights my supreme abode. Those who reach it do not return.
  meaningHi: >-
    मेरे परम धाम को न सूर्य प्रकाशित करता है, न चंद्रमा, न अग्नि। वहाँ पहुँचकर कोई संसार में नहीं
    लौटता।

- source: Bhagavad Gita 4.7
  sourceHi: भगवद्गीता 4.7
  devanagari: |
    यदा यदा हि धर्मस्य ग्लानिर्भवति भारत।
    अभ्युत्थानमधर्मस्य तदात्मानं सृजाम्यहम्॥
  roman: |
    Yada yada hi dharmasya glanir bhavati Bharata
    Abhyutthanam adharmasya tadatmanam srijamyaham
  meaningEn: >-
    Whenever dharma declines and unrighteousness rises, Arjuna, I bring myself forth.
  meaningHi: >-
    हे अर्जुन, जब-जब धर्म की हानि होती है और अधर्म बढ़ता है, तब-तब मैं स्वयं को प्रकट करता हूँ।

- source: Katha Upanishad 2.2.15
  sourceHi: कठ उपनिषद् 2.2.15
  devanagari: |
    न तत्र सूर्यो भाति न चन्द्रतारकं
    नेमा विद्युतो भान्ति कुतोऽयमग्निः।
    तमेव भान्तमनुभाति सर्वं
    तस्य भासा सर्वमिदं विभाति॥
  roman: |
    Na tatra suryo bhati na chandra-tarakam
    Nema vidyuto bhanti kutoyam agnih
    Tam eva bhantam anubhati sarvam
    Tasya bhasa sarvam idam vibhati
  meaningEn: >-
    There the sun does not shine, nor the moon and stars, nor lightning, much less this fire. All
    things shine because he shines, and by his light all this is lit.
  meaningHi: >-
    वहाँ न सूर्य चमकता है, न चंद्रमा और तारे, न बिजली; फिर इस अग्नि की क्या बात। उसी के प्रकाशित
    होने से सब प्रकाशित होते हैं और उसी की ज्योति से यह जगत जगमगाता है।

- source: Bhagavad Gita 8.14
  sourceHi: भगवद्गीता 8.14
  devanagari: |
    अनन्यचेताः सततं यो मां स्मरति नित्यशः।
    तस्याहं सुलभः पार्थ नित्ययुक्तस्य योगिनः॥
  roman: |
    Ananya-chetah satatam yo mam smarati nityashah
    Tasyaham sulabhah Partha nitya-yuktasya yoginah
  meaningEn: >-
    I am easy to reach, Arjuna, for the steadfast yogi who remembers me always with an undivided
    mind.
  meaningHi: >-
    हे अर्जुन, जो अनन्य चित्त से सदा मेरा स्मरण करता है, मुझसे नित्य जुड़े उस योगी के लिए मैं सुलभ
    हूँ।

- source: Bhagavad Gita 18.66
  sourceHi: भगवद्गीता 18.66
  devanagari: |
    सर्वधर्मान्परित्यज्य मामेकं शरणं व्रज।
    अहं त्वा सर्वपापेभ्यो मोक्षयिष्यामि मा शुचः॥
  roman: |
    Sarva-dharman parityajya mam ekam sharanam vraja
    Aham tva sarva-papebhyo mokshayishyami ma shuchah
  meaningEn: >-
    Relinquish all dharmas and take refuge in me alone. I will free you from every sin; do not
    grieve.
  meaningHi: >-
    सब धर्मों का आश्रय छोड़कर केवल मेरी शरण में आ जाओ। मैं तुम्हें सब पापों से मुक्त कर दूँगा, शोक
    मत करो।

- source: Bhagavad Gita 5.16
  sourceHi: भगवद्गीता 5.16
  devanagari: |
    ज्ञानेन तु तदज्ञानं येषां नाशितमात्मनः।
    तेषामादित्यवज्ज्ञानं प्रकाशयति तत्परम्॥
  roman: |
    Gyanena tu tad agyanam yesham nashitam atmanah
    Tesham adityavaj gyanam prakashayati tat param
  meaningEn: >-
    When knowledge of the Self has destroyed ignorance, that knowledge shines like the sun and
    reveals the Supreme.
  meaningHi: >-
    जिनका अज्ञान आत्मज्ञान से मिट गया है, उनका वह ज्ञान सूर्य की तरह परम तत्त्व को प्रकाशित कर देता
    है।

- source: Bhagavad Gita 10.10
  sourceHi: भगवद्गीता 10.10
  devanagari: |
    तेषां सततयुक्तानां भजतां प्रीतिपूर्वकम्।
    ददामि बुद्धियोगं तं येन मामुपयान्ति ते॥
  roman: |
    Tesham satata-yuktanam bhajatam priti-purvakam
    Dadami buddhi-yogam tam yena mam upayanti te
  meaningEn: >-
    To those who are ever devoted and worship me with love, I give the understanding by which they
    come to me.
  meaningHi: >-
    जो सदा मुझसे जुड़े रहकर प्रेम से मुझे भजते हैं, उन्हें मैं वह बुद्धियोग देता हूँ जिससे वे मुझे
    पा लेते हैं।

- source: Shikshashtakam 3
  sourceHi: शिक्षाष्टकम् 3
  devanagari: |
    तृणादपि सुनीचेन तरोरपि सहिष्णुना।
    अमानिना मानदेन कीर्तनीयः सदा हरिः॥
  roman: |
    Trinad api sunichena taror api sahishnuna
    Amanina manadena kirtaniyah sada Harih
  meaningEn: >-
    Humbler than a blade of grass, more patient than a tree, seeking no honour and honouring all,
    one should always sing of Hari.
  meaningHi: >-
    तिनके से भी अधिक विनम्र और वृक्ष से भी अधिक सहनशील होकर, स्वयं मान न चाहते हुए और सबको मान देते
    हुए सदा हरि का कीर्तन करना चाहिए।

- source: Bhagavad Gita 2.50
  sourceHi: भगवद्गीता 2.50
  devanagari: |
    बुद्धियुक्तो जहातीह उभे सुकृतदुष्कृते।
    तस्माद्योगाय युज्यस्व योगः कर्मसु कौशलम्॥
  roman: |
    Buddhi-yukto jahatiha ubhe sukrita-dushkrite
    Tasmad yogaya yujyasva yogah karmasu kaushalam
  meaningEn: >-
    One whose mind is even leaves both merit and sin behind in this very life. So give yourself to
    yoga, for yoga is skill in action.
  meaningHi: >-
    समबुद्धि वाला मनुष्य इसी जीवन में पुण्य और पाप दोनों से छूट जाता है। इसलिए योग में लगो; योग ही
    कर्मों में कुशलता है।

- source: Bhagavad Gita 6.26
  sourceHi: भगवद्गीता 6.26
  devanagari: |
    यतो यतो निश्चरति मनश्चञ्चलमस्थिरम्।
    ततस्ततो नियम्यैतदात्मन्येव वशं नयेत्॥
  roman: |
    Yato yato nishcharati manash chanchalam asthiram
    Tatas tato niyamyaitad atmanyeva vasham nayet
  meaningEn: >-
    Wherever the restless, unsteady mind wanders, draw it back from there and bring it to rest in
    the Self.
  meaningHi: >-
    यह चंचल और अस्थिर मन जहाँ-जहाँ भटके, वहाँ-वहाँ से इसे लौटाकर आत्मा में ही स्थिर करो।

- source: Bhagavad Gita 15.12
  sourceHi: भगवद्गीता 15.12
  devanagari: |
    यदादित्यगतं तेजो जगद्भासयतेऽखिलम्।
    यच्चन्द्रमसि यच्चाग्नौ तत्तेजो विद्धि मामकम्॥
  roman: |
    Yad aditya-gatam tejo jagad bhasayatekhilam
    Yach chandramasi yach chagnau tat tejo viddhi mamakam
  meaningEn: >-
    The radiance of the sun that lights the whole world, and the radiance in the moon and in fire:
    know it to be mine.
  meaningHi: >-
    सूर्य का जो तेज सारे जगत को प्रकाशित करता है और जो तेज चंद्रमा तथा अग्नि में है, उसे मेरा ही तेज
    जानो।

- source: Bhagavad Gita 4.8
  sourceHi: भगवद्गीता 4.8
  devanagari: |
    परित्राणाय साधूनां विनाशाय च दुष्कृताम्।
    धर्मसंस्थापनार्थाय सम्भवामि युगे युगे॥
  roman: |
    Paritranaya sadhunam vinashaya cha dushkritam
    Dharma-samsthapanarthaya sambhavami yuge yuge
  meaningEn: >-
    To protect the good, to destroy the wicked and to establish dharma, I come into being in age
    after age.
  meaningHi: >-
    सज्जनों की रक्षा, दुष्टों के विनाश और धर्म की स्थापना के लिए मैं युग-युग में प्रकट होता हूँ।

- source: Isha Upanishad 7
  sourceHi: ईशावास्य उपनिषद् 7
  devanagari: |
    यस्मिन्सर्वाणि भूतान्यात्मैवाभूद्विजानतः।
    तत्र को मोहः कः शोक एकत्वमनुपश्यतः॥
  roman: |
    Yasmin sarvani bhutanyatmaivabhud vijanatah
    Tatra ko mohah kah shoka ekatvam anupashyatah
  meaningEn: >-
    For one who knows, all beings have become the Self. What delusion or sorrow can there be for one
    who sees that oneness?
  meaningHi: >-
    जिस ज्ञानी के लिए सब प्राणी आत्मा ही हो गए, उस एकता को देखने वाले को कैसा मोह और कैसा शोक?

- source: Bhagavad Gita 8.22
  sourceHi: भगवद्गीता 8.22
  devanagari: |
    पुरुषः स परः पार्थ भक्त्या लभ्यस्त्वनन्यया।
    यस्यान्तःस्थानि भूतानि येन सर्वमिदं ततम्॥
  roman: |
    Purushah sa parah Partha bhaktya labhyas tvananyaya
    Yasyantah-sthani bhutani yena sarvam idam tatam
  meaningEn: >-
    The supreme Being, in whom all beings dwell and who pervades all this, is reached by undivided
    devotion, Arjuna.
  meaningHi: >-
    हे अर्जुन, जिसके भीतर सब प्राणी बसते हैं और जिससे यह सारा जगत व्याप्त है, वह परम पुरुष अनन्य
    भक्ति से मिलता है।

- source: Bhagavad Gita 18.78
  sourceHi: भगवद्गीता 18.78
  devanagari: |
    यत्र योगेश्वरः कृष्णो यत्र पार्थो धनुर्धरः।
    तत्र श्रीर्विजयो भूतिर्ध्रुवा नीतिर्मतिर्मम॥
  roman: |
    Yatra yogeshvarah Krishno yatra Partho dhanur-dharah
    Tatra shrir vijayo bhutir dhruva nitir matir mama
  meaningEn: >-
    Where there is Krishna, the Lord of yoga, and Arjuna, the archer, there will be fortune,
    victory, prosperity and unfailing justice. Of this I am sure.
  meaningHi: >-
    जहाँ योगेश्वर कृष्ण हैं और जहाँ धनुर्धर अर्जुन हैं, वहीं श्री, विजय, ऐश्वर्य और अटल नीति है। यही
    मेरा मत है।

- source: Bhagavad Gita 5.21
  sourceHi: भगवद्गीता 5.21
  devanagari: |
    बाह्यस्पर्शेष्वसक्तात्मा विन्दत्यात्मनि यत्सुखम्।
    स ब्रह्मयोगयुक्तात्मा सुखमक्षयमश्नुते॥
  roman: |
    Bahya-sparsheshvasaktatma vindatyatmani yat sukham
    Sa Brahma-yoga-yuktatma sukham akshayam ashnute
  meaningEn: >-
    One who does not cling to outer pleasures finds the joy that lies within. United with Brahman,
    such a person knows joy without end.
  meaningHi: >-
    जो बाहरी विषयों में आसक्त नहीं है, वह अपने भीतर का सुख पाता है। ब्रह्म से जुड़कर वह अक्षय आनंद
    का अनुभव करता है।

- source: Manusmriti 6.92
  sourceHi: मनुस्मृति 6.92
  devanagari: |
    धृतिः क्षमा दमोऽस्तेयं शौचमिन्द्रियनिग्रहः।
    धीर्विद्या सत्यमक्रोधो दशकं धर्मलक्षणम्॥
  roman: |
    Dhritih kshama damosteyam shaucham indriya-nigrahah
    Dhir vidya satyam akrodho dashakam dharma-lakshanam
  meaningEn: >-
    Steadfastness, forgiveness, self-control, not stealing, purity, mastery of the senses, wisdom,
    learning, truth and freedom from anger are the ten marks of dharma.
  meaningHi: >-
    धैर्य, क्षमा, मन का संयम, चोरी न करना, पवित्रता, इंद्रियों पर नियंत्रण, बुद्धि, विद्या, सत्य और
    क्रोध न करना, ये धर्म के दस लक्षण हैं।

- source: Bhagavad Gita 10.11
  sourceHi: भगवद्गीता 10.11
  devanagari: |
    तेषामेवानुकम्पार्थमहमज्ञानजं तमः।
    नाशयाम्यात्मभावस्थो ज्ञानदीपेन भास्वता॥
  roman: |
    Tesham evanukampartham aham agyana-jam tamah
    Nashayamyatma-bhava-stho gyana-dipena bhasvata
  meaningEn: >-
    Out of compassion for my devotees I dwell in their hearts, and dispel the darkness of ignorance
    with the shining lamp of knowledge.
  meaningHi: >-
    भक्तों पर कृपा करने के लिए मैं उनके हृदय में रहकर ज्ञान के उज्ज्वल दीपक से अज्ञान का अंधकार मिटा
    देता हूँ।

- source: Bhagavad Gita 2.56
  sourceHi: भगवद्गीता 2.56
  devanagari: |
    दुःखेष्वनुद्विग्नमनाः सुखेषु विगतस्पृहः।
    वीतरागभयक्रोधः स्थितधीर्मुनिरुच्यते॥
  roman: |
    Duhkheshvanudvigna-manah sukheshu vigata-sprihah
    Vita-raga-bhaya-krodhah sthita-dhir munir uchyate
  meaningEn: >-
    One who is unshaken in sorrow, without craving in pleasure, and free from attachment, fear and
    anger is called a sage of steady wisdom.
  meaningHi: >-
    जो दुख में विचलित नहीं होता, सुख की लालसा नहीं रखता और राग, भय तथा क्रोध से मुक्त है, वह स्थिर
    बुद्धि वाला मुनि कहलाता है।

- source: Bhagavad Gita 6.29
  sourceHi: भगवद्गीता 6.29
  devanagari: |
    सर्वभूतस्थमात्मानं सर्वभूतानि चात्मनि।
    ईक्षते योगयुक्तात्मा सर्वत्र समदर्शनः॥
  roman: |
    Sarva-bhuta-stham atmanam sarva-bhutani chatmani
    Ikshate yoga-yuktatma sarvatra sama-darshanah
  meaningEn: >-
    One who is absorbed in yoga looks on all alike, seeing the Self in all beings and all beings in
    the Self.
  meaningHi: >-
    योग में स्थित मनुष्य सबको समान दृष्टि से देखता है। वह आत्मा को सब प्राणियों में और सब प्राणियों
    को आत्मा में देखता है।

- source: Bhagavad Gita 15.15
  sourceHi: भगवद्गीता 15.15
  devanagari: |
    सर्वस्य चाहं हृदि सन्निविष्टो
    मत्तः स्मृतिर्ज्ञानमपोहनं च।
    वेदैश्च सर्वैरहमेव वेद्यो
    वेदान्तकृद्वेदविदेव चाहम्॥
  roman: |
    Sarvasya chaham hridi sannivishto
    Mattah smritir gyanam apohanam cha
    Vedaish cha sarvair aham eva vedyo
    Vedanta-krid Veda-vid eva chaham
  meaningEn: >-
    I am seated in the hearts of all; from me come memory, knowledge and forgetting. I am what all
    the Vedas seek to know, the author of Vedanta and the knower of the Vedas.
  meaningHi: >-
    मैं सबके हृदय में स्थित हूँ; स्मृति, ज्ञान और विस्मृति मुझसे ही होते हैं। सब वेदों से जानने
    योग्य, वेदांत का कर्ता और वेदों का ज्ञाता मैं ही हूँ।

- source: Mundaka Upanishad 2.2.8
  sourceHi: मुण्डक उपनिषद् 2.2.8
  devanagari: |
    भिद्यते हृदयग्रन्थिश्छिद्यन्ते सर्वसंशयाः।
    क्षीयन्ते चास्य कर्माणि तस्मिन्दृष्टे परावरे॥
  roman: |
    Bhidyate hridaya-granthish chhidyante sarva-samshayah
    Kshiyante chasya karmani tasmin drishte paravare
  meaningEn: >-
    When the Supreme is seen, the knot of the heart is loosened, all doubts are cut away and karma
    comes to an end.
  meaningHi: >-
    उस परात्पर परमात्मा का दर्शन होने पर हृदय की गाँठ खुल जाती है, सब संशय कट जाते हैं और कर्म क्षीण
    हो जाते हैं।

- source: Bhagavad Gita 4.11
  sourceHi: भगवद्गीता 4.11
  devanagari: |
    ये यथा मां प्रपद्यन्ते तांस्तथैव भजाम्यहम्।
    मम वर्त्मानुवर्तन्ते मनुष्याः पार्थ सर्वशः॥
  roman: |
    Ye yatha mam prapadyante tams tathaiva bhajamyaham
    Mama vartmanuvartante manushyah Partha sarvashah
  meaningEn: >-
    In whatever way people come to me, in that way I receive them. In every way, Arjuna, it is my
    path that they follow.
  meaningHi: >-
    जो जिस भाव से मेरी शरण में आते हैं, मैं उन्हें उसी भाव से अपनाता हूँ। हे अर्जुन, मनुष्य सब
    प्रकार से मेरे ही मार्ग पर चलते हैं।

- source: Bhagavad Gita 9.17
  sourceHi: भगवद्गीता 9.17
  devanagari: |
    पिताहमस्य जगतो माता धाता पितामहः।
    वेद्यं पवित्रमोङ्कार ऋक्साम यजुरेव च॥
  roman: |
    Pitaham asya jagato mata dhata pitamahah
    Vedyam pavitram Omkara Rik Sama Yajur eva cha
  meaningEn: >-
    I am the father of this world, its mother, sustainer and grandsire. I am what is to be known,
    the purifier, the syllable Om, and the Rig, Sama and Yajur Vedas.
  meaningHi: >-
    मैं इस जगत का पिता, माता, धारण करने वाला और पितामह हूँ। जानने योग्य तत्त्व, पवित्र ओंकार तथा
    ऋग्वेद, सामवेद और यजुर्वेद भी मैं ही हूँ।
